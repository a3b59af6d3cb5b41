import type {Layer, Overlay} from './types';

/** A circle swells to `scale` times its size as it fades from `opacity`, then rests. */
export const PULSE = {swellMs: 1400, restMs: 600, scale: 3, opacity: 0.45};

export function hasPulse({layers}: Overlay): boolean {
  return layers.some(layer => layer.pulse);
}

/** Paints each pulsing layer as it is at one end of a beat, getting there in `durationMs`. */
export function paintPulses(
  overlays: readonly Overlay[],
  end: 'from' | 'to',
  durationMs = 0,
): Overlay[] {
  const transition = {duration: durationMs, delay: 0};
  const repaint = (layer: Layer): Layer =>
    layer.type === 'circle' && layer.pulse
      ? {
          ...layer,
          paint: {
            ...layer.paint,
            ...layer.pulse[end],
            'circle-radius-transition': transition,
            'circle-opacity-transition': transition,
          },
        }
      : layer;
  return overlays.map(overlay =>
    hasPulse(overlay)
      ? {...overlay, layers: overlay.layers.map(repaint)}
      : overlay,
  );
}
