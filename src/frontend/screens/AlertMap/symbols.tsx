import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {ICONS} from '../../map/icons';
import {MARKER_COLOURS} from '../../map/scene/colours';

// Small likenesses of what the map draws, for the lists and the legend.

export function MapIcon({name}: {name: keyof typeof ICONS}): ReactNode {
  return <Image source={ICONS[name]} style={styles.icon} aria-hidden />;
}

export function GapIcon({index}: {index: number}): ReactNode {
  return (
    <MapIcon name={(['gap1', 'gap2', 'gap3'] as const)[index] ?? 'gap1'} />
  );
}

/** The active one has a halo and the one who left is hollow, so that colour is not the only sign. */
export function Marker({
  state,
}: {
  state: 'active' | 'idle' | 'left';
}): ReactNode {
  return (
    <View style={[styles.halo, state === 'active' && styles.glowing]}>
      <View style={[styles.dot, styles[state]]} />
    </View>
  );
}

export function Stroke({
  colour,
  weight = 4,
}: {
  colour: string;
  weight?: number;
}): ReactNode {
  return (
    <View style={[styles.stroke, {backgroundColor: colour, height: weight}]} />
  );
}

const styles = StyleSheet.create({
  icon: {width: 28, height: 28},
  halo: {padding: 4, borderRadius: 10},
  glowing: {backgroundColor: `${MARKER_COLOURS.active}40`},
  dot: {width: 12, height: 12, borderRadius: 6},
  active: {backgroundColor: MARKER_COLOURS.active},
  idle: {backgroundColor: MARKER_COLOURS.idle},
  left: {borderWidth: 1.5, borderColor: MARKER_COLOURS.idle},
  stroke: {width: 28, borderRadius: 8},
});
