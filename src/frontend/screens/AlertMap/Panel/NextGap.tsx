import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {distanceM} from '../../../../common/geo';
import {Icon} from '../../../components/Icon';
import {defineMessages} from '../../../messages';
import {
  useAlert,
  useGaps,
  useIsCounted,
  useLiveMap,
  useSummary,
} from '../liveMap';
import {Row} from '../Row';
import {GapIcon} from '../symbols';
import {useOwnPlace} from '../useOwnPlace';
import {describeFromPin, describeWay} from '../wording';

const messages = defineMessages({
  largest: {id: 'gap.largest', defaultMessage: 'Largest gap not walked yet'},
  nearest: {
    id: 'gap.nearest',
    defaultMessage: 'Nearest large gap: no. {number}',
  },
  fromYou: {id: 'gap.fromYou', defaultMessage: '{way} of you'},
  inside: {id: 'gap.inside', defaultMessage: 'You are in it'},
  pending: {id: 'gap.pending', defaultMessage: 'Looking for gaps'},
  unwalked: {
    id: 'gap.unwalked',
    defaultMessage: 'No ground is walked yet',
  },
  none: {id: 'gap.noneLeft', defaultMessage: 'No large gap is left'},
});

/** Where to go next: the gap nearest to the viewer, or the largest when their place is not known. */
export function NextGap(): ReactNode {
  const intl = useIntl();
  const {events} = useLiveMap();
  const pin = useAlert();
  const gaps = useGaps();
  const isCounted = useIsCounted();
  const isUnwalked = useSummary(({walkedFraction}) => walkedFraction === 0);
  const here = useOwnPlace();

  const toEdge = (gap: (typeof gaps)[number]) =>
    here ? distanceM(here, gap) - gap.radiusM : 0;
  const [gap] = [...gaps].sort((a, b) => toEdge(a) - toEdge(b));
  if (!gap) {
    const settled = isUnwalked ? messages.unwalked : messages.none;
    return (
      <Row
        symbol={<Icon name="map-search-outline" color="secondary" />}
        title={intl.formatMessage(isCounted ? settled : messages.pending)}
      />
    );
  }

  const index = gaps.indexOf(gap);
  return (
    <Row
      symbol={<GapIcon index={index} />}
      title={intl.formatMessage(here ? messages.nearest : messages.largest, {
        number: index + 1,
      })}
      detail={
        here
          ? intl.formatMessage(
              toEdge(gap) < 0 ? messages.inside : messages.fromYou,
              {way: describeWay(intl, here, gap)},
            )
          : describeFromPin(intl, pin, gap)
      }
      onPress={() => events.emit('look', gap)}
    />
  );
}
