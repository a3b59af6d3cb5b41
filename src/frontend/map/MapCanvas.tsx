import {
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {createStore} from 'zustand';
import type {LatLon} from '../../common/geo';
import type {Zone} from '../../common/zone';
import {useBaseMap} from './base/useBaseMap';
import {
  cameraFitting,
  cameraOn,
  WORLD,
  type Camera,
  type Insets,
} from './camera';
import {MAP_COLORS} from './palette';
import type {MapTap, RendererHandle} from './renderer/contract';
import {Renderer} from './renderer/Renderer';
import {ScaleBar} from './ScaleBar';
import type {Overlay} from './types';

const MOVE_MS = 450;
const UNCOVERED: Insets = {top: 0, bottom: 0};

export type MapHandle = {
  fit(circle: Zone): void;
  /** Centres on a place, zooming in to `minZoom` if the map is farther out. */
  show(place: LatLon, minZoom?: number): void;
};

type Props = {
  ref?: Ref<MapHandle>;
  overlays: readonly Overlay[];
  /** Fitted once. After that the camera moves only for the user or through `ref`. */
  opensOn: Zone | null;
  label: string;
  insets?: Insets;
  isStill?: boolean;
  onTap(tap: MapTap): void;
  onCameraChange?(camera: Camera, isByUser: boolean): void;
  style?: StyleProp<ViewStyle>;
};

/** A north-up map with a scale bar: the base map, and overlays that never wait for it. */
export function MapCanvas({
  ref,
  overlays,
  opensOn,
  label,
  insets = UNCOVERED,
  isStill = false,
  onTap,
  onCameraChange,
  style,
}: Props): ReactNode {
  const renderer = useRef<RendererHandle>(null);
  const size = useRef({width: 0, height: 0});
  const [initialCamera, setInitialCamera] = useState<Camera | null>(null);
  // In a store, so that dragging the map renders the scale bar alone.
  const [camera] = useState(() => createStore<Camera>(() => WORLD));
  const base = useBaseMap();
  const reducesMotion = useReducedMotion();

  const fitting = (circle: Zone) =>
    cameraFitting(circle, {...size.current, ...insets});

  function reportCamera(next: Camera, isByUser: boolean) {
    camera.setState(next);
    onCameraChange?.(next, isByUser);
  }

  useImperativeHandle(ref, () => {
    const moveTo = (to: Camera) =>
      renderer.current?.moveTo(to, reducesMotion ? 0 : MOVE_MS);
    return {
      fit: circle => moveTo(fitting(circle)),
      show: (place, minZoom = 0) =>
        moveTo(
          cameraOn(place, Math.max(minZoom, camera.getState().zoom), insets),
        ),
    };
  });

  return (
    <View
      style={[styles.canvas, style]}
      onLayout={({nativeEvent: {layout}}) => {
        // A screen that another one covers measures nothing on the web.
        if (layout.width === 0 || layout.height === 0) return;
        size.current = layout;
        if (initialCamera) return;
        const first = opensOn ? fitting(opensOn) : WORLD;
        setInitialCamera(first);
        reportCamera(first, false);
      }}>
      {initialCamera && (
        <>
          <Renderer
            ref={renderer}
            baseStyle={base.style}
            mapboxToken={base.mapboxToken}
            overlays={overlays}
            isPulsing={!isStill && !reducesMotion}
            initialCamera={initialCamera}
            insets={insets}
            label={label}
            onTap={onTap}
            onCameraChange={reportCamera}
          />
          <ScaleBar camera={camera} insets={insets} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {overflow: 'hidden', backgroundColor: MAP_COLORS.paper},
});
