import type {LiveEventOf} from '../../../common/schemas/live';
import type {Search} from '../../../common/schemas/search';

export type SearchEvent = LiveEventOf<
  'participation' | 'count' | 'clue' | 'alert' | 'resolved'
>;

function withItem<Item extends {id: string}>(items: Item[], item: Item) {
  return items.some(({id}) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

/** Applying an event again changes nothing, so events may be replayed over a newer snapshot. */
export function applySearchEvent(search: Search, event: SearchEvent): Search {
  switch (event.type) {
    case 'participation': {
      const {participations} = search;
      return {
        ...search,
        participations: withItem(participations, event.participation),
      };
    }
    case 'count':
      return {...search, searcherCount: event.searcherCount};
    case 'clue':
      return {...search, clues: withItem(search.clues, event.clue)};
    case 'alert':
      return {...search, alert: {...search.alert, ...event.alert}};
    case 'resolved': {
      const {status, thankNote} = event;
      if (status === 'deleted') return search;
      return {...search, alert: {...search.alert, status, thankNote}};
    }
  }
}
