import {useEffect, useMemo, useState} from 'react';
import {hasPulse, paintPulses, PULSE} from '../pulse';
import type {Overlay} from '../types';

/** On phones, a beat costs two changes of paint, and Mapbox draws the frames between them. */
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
      isSwelling ? PULSE.swellMs : PULSE.restMs,
    );
    return () => clearTimeout(timer);
  }, [beats, isSwelling]);

  return useMemo(() => {
    if (!beats) return overlays;
    return isSwelling
      ? paintPulses(overlays, 'to', PULSE.swellMs)
      : paintPulses(overlays, 'from');
  }, [overlays, beats, isSwelling]);
}
