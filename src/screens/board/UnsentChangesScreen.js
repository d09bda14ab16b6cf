import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ConfirmDialog,
  EmptyState,
  Header,
  OfflineBanner,
  Screen,
  ScreenScroll,
} from '../../components';
import {
  useDiscardConflict,
  useMoveConflicts,
} from '../../hooks/useMoveConflicts';
import {discardMutation, useUserMutations} from '../../offline/mutationQueue';
import {isActiveScope} from '../../stores/sessionStore';
import {hideToastForRoute, showErrorToast} from '../../stores/toastStore';
import {getErrorCode} from '../../utils/errors';
import {REQUIRED_FIELDS} from '../../utils/stages';
import ConflictCard from './ConflictCard';
import MoveSheets from './MoveSheets';
import UnsentChangeCard from './UnsentChangeCard';
import {useCardMove} from './useCardMove';

export default function UnsentChangesScreen() {
  const {t} = useTranslation('board');
  const entries = useUserMutations();
  const conflicts = useMoveConflicts();
  const {mutateAsync: discardConflict} = useDiscardConflict();
  const move = useCardMove();
  const [discarded, setDiscarded] = useState(null);
  useFocusEffect(useCallback(() => hideToastForRoute('UnsentChanges'), []));

  /** Returns a handler if the server refused the move for a value that the card had lost. */
  function createEnterValueHandler(entry) {
    const {opportunity, toStage, values} = entry.payload;
    const field = REQUIRED_FIELDS[toStage];
    const isValueMissing =
      isActiveScope(entry) &&
      getErrorCode(entry.error) === `${field}_required` &&
      !values[field];
    return isValueMissing
      ? () => move.requestMove({...opportunity, [field]: null}, toStage)
      : undefined;
  }

  function discardEntry() {
    const discard = discarded.isConflict ? discardConflict : discardMutation;
    discard(discarded.id).catch(showErrorToast);
    setDiscarded(null);
  }

  return (
    <Screen>
      <Header hasBack title={t('unsent.title')} />
      <OfflineBanner />
      <ScreenScroll>
        {conflicts.map(conflict => (
          <ConflictCard
            key={`conflict-${conflict.id}`}
            conflict={conflict}
            move={move}
            onDiscard={() => setDiscarded({id: conflict.id, isConflict: true})}
          />
        ))}
        {entries.map(entry => (
          <UnsentChangeCard
            key={entry.id}
            entry={entry}
            onDiscard={() => setDiscarded({id: entry.id})}
            onEnterValue={createEnterValueHandler(entry)}
          />
        ))}
        {entries.length + conflicts.length === 0 && (
          <EmptyState
            illustration="sent"
            title={t('unsent.emptyTitle')}
            message={t('unsent.emptyMessage')}
          />
        )}
      </ScreenScroll>
      <MoveSheets move={move} />
      <ConfirmDialog
        isDestructive
        isOpen={discarded !== null}
        title={t('unsent.discardTitle')}
        message={t('unsent.discardMessage')}
        confirmLabel={t('unsent.discard')}
        onConfirm={discardEntry}
        onCancel={() => setDiscarded(null)}
      />
    </Screen>
  );
}
