import Mapbox from '@rnmapbox/maps';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import {MAX_ZOOM, type Camera} from '../camera';
import {ICONS} from '../icons';
import {ICON_SCALE} from '../icons/scale';
import {NoMap} from '../NoMap';
import {layerIds, ORNAMENTS, TAP_REACH, type RendererProps} from './contract';
import {NativeOverlay} from './NativeOverlay';
import {usePulse} from './usePulse';

const LOGO_WIDTH = 88;
const IMAGES = Object.fromEntries(
  Object.entries(ICONS).map(([name, image]) => [
    name,
    {image, scale: ICON_SCALE},
  ]),
);

/** Android crashes when a map mounts with no access token, so it waits for one. */
export function Renderer(props: RendererProps): ReactNode {
  const {mapboxToken} = props;
  const [tokenState, setTokenState] = useState<'pending' | 'set' | 'failed'>(
    'pending',
  );

  useEffect(() => {
    if (!mapboxToken) return;
    Mapbox.setAccessToken(mapboxToken).then(
      () => {
        Mapbox.setTelemetryEnabled(false);
        setTokenState('set');
      },
      () => setTokenState('failed'),
    );
  }, [mapboxToken]);

  if (!mapboxToken || tokenState === 'failed') {
    return <NoMap reason="noToken" insets={props.insets} />;
  }
  return tokenState === 'set' ? <MapboxMap {...props} /> : null;
}

function MapboxMap({
  ref,
  baseStyle,
  overlays,
  isPulsing,
  initialCamera,
  insets,
  label,
  onTap,
  onCameraChange,
}: RendererProps): ReactNode {
  const map = useRef<Mapbox.MapView>(null);
  const camera = useRef<Mapbox.Camera>(null);
  const [firstStop] = useState(() => toStop(initialCamera, 0));
  const styleJson = useMemo(() => JSON.stringify(baseStyle), [baseStyle]);
  const animated = usePulse(overlays, isPulsing);
  const bottom = insets.bottom + ORNAMENTS.creditBottom;

  useImperativeHandle(ref, () => ({
    moveTo: (to, durationMs) =>
      camera.current?.setCamera(toStop(to, durationMs)),
  }));

  async function reportTap([lon = 0, lat = 0]: number[], x: number, y: number) {
    const found = await map.current
      ?.queryRenderedFeaturesInRect(
        [y - TAP_REACH, x - TAP_REACH, y + TAP_REACH, x + TAP_REACH],
        [],
        layerIds(overlays),
      )
      // The style is being swapped. The place is still right.
      .catch(() => undefined);
    const hits = found?.features.map(feature => feature.properties) ?? [];
    onTap({place: {lat, lon}, hits});
  }

  return (
    <Mapbox.MapView
      ref={map}
      testID="map"
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      styleJSON={styleJson}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{left: ORNAMENTS.left, bottom}}
      attributionPosition={{left: ORNAMENTS.left + LOGO_WIDTH, bottom}}
      onPress={({geometry, properties}) =>
        void reportTap(
          geometry.coordinates,
          properties.screenPointX,
          properties.screenPointY,
        )
      }
      onCameraChanged={({properties: {center, zoom}, gestures}) => {
        const [lon = 0, lat = 0] = center;
        onCameraChange({lat, lon, zoom}, gestures.isGestureActive);
      }}>
      <Mapbox.Camera
        ref={camera}
        defaultSettings={firstStop}
        maxZoomLevel={MAX_ZOOM}
      />
      <Mapbox.Images images={IMAGES} />
      {animated.map(overlay => (
        <NativeOverlay key={overlay.id} {...overlay} />
      ))}
    </Mapbox.MapView>
  );
}

function toStop(
  {lat, lon, zoom}: Camera,
  durationMs: number,
): Mapbox.CameraStop {
  return {
    centerCoordinate: [lon, lat],
    zoomLevel: zoom,
    animationDuration: durationMs,
    animationMode: durationMs > 0 ? 'easeTo' : 'none',
  };
}
