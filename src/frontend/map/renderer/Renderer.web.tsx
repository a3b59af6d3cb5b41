import {useQuery} from '@tanstack/react-query';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {NoMap} from '../NoMap';
import {ORNAMENTS, type RendererProps} from './contract';
import {createWebMap, type WebMap} from './createWebMap';
import {loadMapLibre} from './loadMapLibre';

const RETRY_MS = 3000;

export function Renderer({
  ref,
  baseStyle,
  mapboxToken,
  overlays,
  isPulsing,
  initialCamera,
  insets,
  label,
  onTap,
  onCameraChange,
}: RendererProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const firstCamera = useRef(initialCamera);
  const [map, setMap] = useState<WebMap | null>(null);
  const [lacksWebGl, setLacksWebGl] = useState(false);
  const {data: kit, failureCount} = useQuery({
    queryKey: ['mapLibre'],
    queryFn: loadMapLibre,
    staleTime: Infinity,
    structuralSharing: false,
    retry: true,
    retryDelay: RETRY_MS,
  });
  const reportTap = useEffectEvent(onTap);
  const reportCamera = useEffectEvent(onCameraChange);

  useEffect(() => {
    if (!kit || !container.current) return;
    const created = createWebMap(kit, container.current, {
      camera: firstCamera.current,
      label,
      onTap: tap => reportTap(tap),
      onCameraChange: (camera, isByUser) => reportCamera(camera, isByUser),
    });
    setMap(created);
    setLacksWebGl(!created);
    return created?.remove;
  }, [kit, label]);

  useEffect(
    () => map?.setBase(baseStyle, mapboxToken),
    [map, baseStyle, mapboxToken],
  );
  useEffect(
    () => map?.setOverlays(overlays, isPulsing),
    [map, overlays, isPulsing],
  );
  useEffect(
    () =>
      map?.placeCredit(ORNAMENTS.left, insets.bottom + ORNAMENTS.creditBottom),
    [map, insets.bottom],
  );

  useImperativeHandle(ref, () => ({
    moveTo(camera, durationMs) {
      firstCamera.current = camera;
      if (map) map.moveTo(camera, durationMs);
      else onCameraChange(camera, false);
    },
  }));

  return (
    <>
      <div
        ref={container}
        data-testid="map"
        style={{position: 'absolute', inset: 0, zIndex: 0}}
      />
      {lacksWebGl && <NoMap reason="noWebGl" insets={insets} />}
      {!kit && failureCount > 0 && <NoMap reason="notLoaded" insets={insets} />}
    </>
  );
}
