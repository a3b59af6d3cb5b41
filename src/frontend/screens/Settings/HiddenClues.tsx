import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {CLUE_ICONS, clueKindNames} from '../../components/clueKinds';
import {useHiddenClues, useRestoreClue} from '../../hooks/useHiddenClues';
import {defineMessages} from '../../messages';
import {UndoList} from './UndoList';

const messages = defineMessages({
  heading: {id: 'hidden.heading', defaultMessage: 'Hidden clues'},
  empty: {id: 'hidden.empty', defaultMessage: 'You have not hidden any clues.'},
  restore: {id: 'hidden.restore', defaultMessage: 'Restore'},
});

export function HiddenClues(): ReactNode {
  const {formatMessage} = useIntl();
  const hidden = useHiddenClues();
  const restore = useRestoreClue();
  return (
    <UndoList
      heading={formatMessage(messages.heading)}
      whenEmpty={formatMessage(messages.empty)}
      rows={hidden.map(({clueId, kind, note}) => ({
        id: clueId,
        icon: CLUE_ICONS[kind],
        title: formatMessage(clueKindNames[kind]),
        excerpt: note,
      }))}
      undoLabel={formatMessage(messages.restore)}
      undo={restore}
    />
  );
}
