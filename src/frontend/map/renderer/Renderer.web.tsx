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

export function Renderer({
  ref,
  baseStyle,
  mapboxToken,
  overlays,
  initialCamera,
  insets,
  label,
  onTap,
  onCameraChange,
}: RendererProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const firstCamera = useRef(initialCamera);
  const [map, setMap] = useState<WebMap | null>(null);
  const [failure, setFailure] = useState<'notLoaded' | 'noWebGl' | null>(null);
  const [attempt, setAttempt] = useState(0);
  const reportTap = useEffectEvent(onTap);
  const reportCamera = useEffectEvent(onCameraChange);

  useEffect(() => {
    let created: WebMap | undefined;
    let isWanted = true;
    loadMapLibre().then(
      kit => {
        if (!isWanted || !container.current) return;
        try {
          created = createWebMap(kit, container.current, {
            camera: firstCamera.current,
            label,
            onTap: tap => reportTap(tap),
            onCameraChange: (camera, isByUser) =>
              reportCamera(camera, isByUser),
          });
          setMap(created);
          setFailure(null);
        } catch {
          setFailure('noWebGl');
        }
      },
      () => setFailure('notLoaded'),
    );
    return () => {
      isWanted = false;
      created?.remove();
    };
  }, [attempt, label]);

  useEffect(
    () => map?.setBase(baseStyle, mapboxToken),
    [map, baseStyle, mapboxToken],
  );
  useEffect(() => map?.setOverlays(overlays), [map, overlays]);
  useEffect(
    () =>
      map?.placeCredit(ORNAMENTS.left, insets.bottom + ORNAMENTS.creditBottom),
    [map, insets.bottom],
  );

  useImperativeHandle(ref, () => ({
    moveTo(camera, durationMs) {
      firstCamera.current = camera;
      map?.moveTo(camera, durationMs);
    },
  }));

  return (
    <>
      <div
        ref={container}
        data-testid="map"
        style={{position: 'absolute', inset: 0, zIndex: 0}}
      />
      {failure && (
        <NoMap
          reason={failure}
          insets={insets}
          onRetry={() => setAttempt(attempt + 1)}
        />
      )}
    </>
  );
}
