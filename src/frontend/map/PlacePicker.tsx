import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {wrapLon, type LatLon} from '../../common/geo';
import type {Zone} from '../../common/zone';
import {defineMessages} from '../messages';
import {pinOverlay} from './layers/pins';
import {zoneOverlay} from './layers/zone';
import {MapCanvas, type MapHandle} from './MapCanvas';
import {useCircle} from './useCircle';

const messages = defineMessages({
  label: {
    id: 'placePicker.label',
    defaultMessage: 'Map. Tap it to place the pin.',
  },
});

/** How much is shown around a pin that has no circle. */
const SURROUNDINGS_M = 250;
/** And around an area that is only roughly known. */
const AREA_M = 1500;
/** Leaves room around the circle, to tap beside it. */
const BREATHING_ROOM = 1.15;

type Props = {
  value: LatLon | null;
  onChange(place: LatLon): void;
  /** Draws a circle around the pin. */
  radiusM?: number;
  /** A search's circle, shown for bearings. */
  zone?: Zone;
  /** Where to open while there is no pin. */
  around?: LatLon | null;
  style?: StyleProp<ViewStyle>;
};

/** The camera follows a new radius, or a pin that was set from outside. A tap never moves it. */
export function PlacePicker({
  value,
  onChange,
  radiusM,
  zone,
  around,
  style,
}: Props): ReactNode {
  const {formatMessage} = useIntl();
  const map = useRef<MapHandle>(null);
  const tapped = useRef<LatLon | null>(null);
  const pin = useCircle(
    value && {...value, radiusM: radiusM ?? SURROUNDINGS_M},
  );
  const searched = useCircle(zone);
  const circle = radiusM === undefined ? searched : pin;
  const area = useCircle(
    !value && around ? {...around, radiusM: AREA_M} : null,
  );
  const opensOn =
    searched ?? (pin ? {...pin, radiusM: pin.radiusM * BREATHING_ROOM} : area);

  const overlays = useMemo(
    () => [
      ...(circle ? [zoneOverlay(circle)] : []),
      ...(pin ? [pinOverlay(pin)] : []),
    ],
    [circle, pin],
  );

  const showPin = useEffectEvent(() => {
    if (searched && pin) map.current?.show(pin);
    else if (opensOn) map.current?.fit(opensOn);
  });
  useEffect(() => {
    const wasTapped =
      pin && pin.lat === tapped.current?.lat && pin.lon === tapped.current.lon;
    tapped.current = null;
    if (!wasTapped) showPin();
  }, [pin, area]);

  return (
    <MapCanvas
      ref={map}
      overlays={overlays}
      opensOn={opensOn}
      label={formatMessage(messages.label)}
      onTap={({place}) => {
        tapped.current = {lat: place.lat, lon: wrapLon(place.lon)};
        onChange(tapped.current);
      }}
      style={[styles.picker, style]}
    />
  );
}

const styles = StyleSheet.create({picker: {minHeight: 240}});
