import type {ReactNode} from 'react';
import {View} from 'react-native';
import {space} from '../../theme';

/** Lets rows run to the edges of a `Sheet`, which pads its content. */
export function SheetRows({children}: {children: ReactNode}): ReactNode {
  return <View style={{marginHorizontal: -space.large}}>{children}</View>;
}
