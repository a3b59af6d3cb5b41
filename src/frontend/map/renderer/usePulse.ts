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

  const phase = !beats ? 'held' : isSwelling ? 'swelling' : 'resting';
  return useMemo(
    () =>
      overlays.map(overlay =>
        hasPulse(overlay)
          ? {
              ...overlay,
              layers: overlay.layers.map(layer => inPhase(layer, phase)),
            }
          : overlay,
      ),
    [overlays, phase],
  );
}

function hasPulse({layers}: Overlay): boolean {
  return layers.some(layer => layer.pulseRadius !== undefined);
}

function inPhase(layer: Layer, phase: 'held' | 'swelling' | 'resting'): Layer {
  if (layer.type !== 'circle' || layer.pulseRadius === undefined) return layer;
  const transition = {duration: phase === 'swelling' ? SWELL_MS : 0, delay: 0};
  const paint = {
    resting: {},
    swelling: {'circle-radius': layer.pulseRadius, 'circle-opacity': 0},
    // A halo, so that with no motion the colour is still not the only sign.
    held: {'circle-radius': layer.pulseRadius * 0.75, 'circle-opacity': 0.22},
  }[phase];
  return {
    ...layer,
    paint: {
      'circle-radius-transition': transition,
      'circle-opacity-transition': transition,
      ...layer.paint,
      ...paint,
    },
  };
}
