import type {ReactNode} from 'react';
import {Icon, type IconName} from '../../../components/Icon';
import {Row} from '../Row';

type Props = {icon: IconName; title: string; detail?: string; onPress(): void};

export function MenuRow({icon, ...row}: Props): ReactNode {
  return <Row symbol={<Icon name={icon} />} {...row} />;
}
