import {useQuery} from '@tanstack/react-query';
import axios from 'axios';
import {useMemo} from 'react';
import * as v from 'valibot';
import {DAY_MS, SECOND_MS} from '../../../common/time';
import {keptValue} from '../../hooks/server/kept';
import {useServerInfo} from '../../hooks/server/serverInfo';
import {MAPBOX_STYLE, resolveMapboxUrl} from './mapboxUrl';
import {BLANK_STYLE, withLevels, type BaseStyle} from './style';

const TIMEOUT_MS = 30 * SECOND_MS;
const RETRY_MS = 30 * SECOND_MS;

/** Enough to tell a style from an error or a Wi-Fi login page. */
const Style = v.looseObject({
  version: v.literal(8),
  sources: v.record(v.string(), v.unknown()),
  layers: v.array(v.looseObject({id: v.string(), type: v.string()})),
});

// Kept, so that a phone opened with no signal still draws the tiles that it has cached.
const kept = keptValue(
  'device',
  'baseStyle',
  v.object({url: v.string(), style: Style}),
);

export type BaseMap = {style: BaseStyle; mapboxToken: string | null};

/**
 * The operator's style, else Mapbox's; blank until one has loaded. It is fetched
 * here because a renderer that is left waiting for its style draws no overlays.
 */
export function useBaseMap(): BaseMap {
  const info = useServerInfo().data;
  const mapboxToken = info?.mapboxToken ?? null;
  const url = info?.mapStyleUrl ?? (mapboxToken ? MAPBOX_STYLE : '');

  const {data} = useQuery({
    queryKey: ['baseStyle', url, mapboxToken],
    enabled: url !== '',
    async queryFn() {
      const reply = await axios.get(resolveMapboxUrl(url, mapboxToken), {
        timeout: TIMEOUT_MS,
      });
      return kept.keep({url, style: v.parse(Style, reply.data)}).style;
    },
    initialData() {
      const saved = kept.read();
      return saved?.url === url ? saved.style : undefined;
    },
    initialDataUpdatedAt: 0,
    staleTime: DAY_MS,
    refetchInterval: query => query.state.status === 'error' && RETRY_MS,
  });

  const style = useMemo(
    () => (data ? withLevels(data as BaseStyle) : BLANK_STYLE),
    [data],
  );
  return {style, mapboxToken};
}
