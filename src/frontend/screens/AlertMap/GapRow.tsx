import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import type {LatLon} from '../../../common/geo';
import type {Gap} from '../../../common/ground/gaps';
import {formatDistance} from '../../format';
import {defineMessages} from '../../messages';
import {Row} from './Row';
import {GapIcon} from './symbols';
import {describeFromPin} from './wording';

const messages = defineMessages({
  size: {id: 'gap.size', defaultMessage: 'Gap {number}: {width} across'},
});

type Props = {gap: Gap; index: number; pin: LatLon; onPress(): void};

export function GapRow({gap, index, pin, onPress}: Props): ReactNode {
  const intl = useIntl();
  const width = formatDistance(intl, 2 * gap.radiusM);
  return (
    <Row
      symbol={<GapIcon index={index} />}
      title={intl.formatMessage(messages.size, {number: index + 1, width})}
      detail={describeFromPin(intl, pin, gap)}
      onPress={onPress}
    />
  );
}
