import {useEffect, useMemo, useState} from 'react';
import type {Layer, Overlay} from './types';

const SWELL_MS = 1400;
const REST_MS = 600;

/**
 * Animates the layers that have a `pulseRadius`. Each beat costs two changes of
 * paint, and the renderer's own transition draws the frames between them.
 */
export function usePulse(
  overlays: readonly Overlay[],
  isOn: boolean,
): readonly Overlay[] {
  const [isSwelling, setIsSwelling] = useState(false);
  const beats = isOn && overlays.some(hasPulse);

  useEffect(() => {
    if (!beats) return;
    const timer = setTimeout(
      () => setIsSwelling(!isSwelling),
      isSwelling ? SWELL_MS : REST_MS,
    );
    return () => clearTimeout(timer);
  }, [beats, isSwelling]);

  return useMemo(
    () =>
      overlays.map(overlay =>
        beats && hasPulse(overlay)
          ? {
              ...overlay,
              layers: overlay.layers.map(layer => atBeat(layer, isSwelling)),
            }
          : overlay,
      ),
    [overlays, beats, isSwelling],
  );
}

function hasPulse({layers}: Overlay): boolean {
  return layers.some(layer => layer.pulseRadius !== undefined);
}

function atBeat(layer: Layer, isSwelling: boolean): Layer {
  if (layer.type !== 'circle' || layer.pulseRadius === undefined) return layer;
  const transition = {duration: isSwelling ? SWELL_MS : 0, delay: 0};
  return {
    ...layer,
    paint: {
      'circle-radius-transition': transition,
      'circle-opacity-transition': transition,
      ...layer.paint,
      ...(isSwelling && {
        'circle-radius': layer.pulseRadius,
        'circle-opacity': 0,
      }),
    },
  };
}
