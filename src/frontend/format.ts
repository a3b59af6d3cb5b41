import {Duration} from 'luxon';
import {type IntlShape} from 'react-intl';
import {MINUTE_MS} from '../common/time';
import {defineMessages} from './messages';

// Units are messages, since Hermes has no Intl.RelativeTimeFormat.
const messages = defineMessages({
  metres: {id: 'format.metres', defaultMessage: '{value, number} m'},
  kilometres: {id: 'format.kilometres', defaultMessage: '{value, number} km'},
  seconds: {id: 'format.seconds', defaultMessage: '{value} s'},
  minutes: {id: 'format.minutes', defaultMessage: '{value} min'},
  hours: {id: 'format.hours', defaultMessage: '{value} h'},
  days: {
    id: 'format.days',
    defaultMessage: '{value, plural, one {# day} other {# days}}',
  },
  ago: {id: 'format.ago', defaultMessage: '{span} ago'},
  justNow: {id: 'format.justNow', defaultMessage: 'just now'},
});

/** "420 m", "2.4 km". */
export function formatDistance(intl: IntlShape, metres: number): string {
  const tens = Math.round(metres / 10) * 10;
  return tens < 1000
    ? intl.formatMessage(messages.metres, {value: tens})
    : intl.formatMessage(messages.kilometres, {
        value: Math.round(metres / 100) / 10,
      });
}

/** A length of time in its largest unit: "40 s", "4 min", "2 days". */
export function formatSpan(intl: IntlShape, ms: number): string {
  const span = Duration.fromMillis(Math.max(0, ms));
  const unit =
    (['days', 'hours', 'minutes'] as const).find(
      large => span.as(large) >= 1,
    ) ?? 'seconds';
  return intl.formatMessage(messages[unit], {value: Math.floor(span.as(unit))});
}

/** "just now", "4 min ago". */
export function formatAge(intl: IntlShape, at: number, now: number): string {
  return now - at < MINUTE_MS
    ? intl.formatMessage(messages.justNow)
    : intl.formatMessage(messages.ago, {span: formatSpan(intl, now - at)});
}
