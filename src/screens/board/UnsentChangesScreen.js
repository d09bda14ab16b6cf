import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ConfirmDialog,
  EmptyState,
  Header,
  OfflineBanner,
  Screen,
  ScreenScroll,
} from '../../components';
import {discardMutation, useUserMutations} from '../../offline/mutationQueue';
import {isActiveScope} from '../../stores/sessionStore';
import {showErrorToast} from '../../stores/toastStore';
import {getErrorCode} from '../../utils/errors';
import {REQUIRED_FIELDS} from '../../utils/stages';
import MoveSheets from './MoveSheets';
import UnsentChangeCard from './UnsentChangeCard';
import {useCardMove} from './useCardMove';

export default function UnsentChangesScreen() {
  const {t} = useTranslation('board');
  const entries = useUserMutations();
  const move = useCardMove();
  const [discardedId, setDiscardedId] = useState(null);

  /** Returns a handler if the server refused the move for a value that the card had lost. */
  function createEnterValueHandler(entry) {
    const {opportunity, toStage} = entry.payload;
    const field = REQUIRED_FIELDS[toStage];
    const isValueMissing =
      isActiveScope(entry) && getErrorCode(entry.error) === `${field}_required`;
    return isValueMissing
      ? () => move.requestMove({...opportunity, [field]: null}, toStage)
      : undefined;
  }

  function discardEntry() {
    discardMutation(discardedId).catch(showErrorToast);
    setDiscardedId(null);
  }

  return (
    <Screen>
      <Header hasBack title={t('unsent.title')} />
      <OfflineBanner />
      <ScreenScroll>
        {entries.map(entry => (
          <UnsentChangeCard
            key={entry.id}
            entry={entry}
            onDiscard={() => setDiscardedId(entry.id)}
            onEnterValue={createEnterValueHandler(entry)}
          />
        ))}
        {entries.length === 0 && (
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
        isOpen={discardedId !== null}
        title={t('unsent.discardTitle')}
        message={t('unsent.discardMessage')}
        confirmLabel={t('unsent.discard')}
        onConfirm={discardEntry}
        onCancel={() => setDiscardedId(null)}
      />
    </Screen>
  );
}
