import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetMatchState} from '../../hooks/useMatches';
import {useDeleteOpportunity} from '../../hooks/useOpportunities';
import {isActiveScope, useSessionStore} from '../../stores/sessionStore';
import {showErrorToast, showToast} from '../../stores/toastStore';

/**
 * Returns a function that applies an action to a match and offers to undo it.
 * The confirmation names `clientName`, if it is given.
 */
export function useApplyMatchAction() {
  const {t} = useTranslation('feed');
  const {mutateAsync: setMatchState} = useSetMatchState();
  const {mutateAsync: deleteOpportunity} = useDeleteOpportunity();

  return useCallback(
    async (match, action, clientName) => {
      const scope = useSessionStore.getState();
      async function undoAction(card) {
        if (card) {
          await deleteOpportunity(card);
        }
        // Deleting the card has already returned its match to the state `new`.
        if (!card || match.state !== 'new') {
          await setMatchState({match, state: match.state});
        }
      }

      try {
        const card = await setMatchState({match, state: action.state});
        // The undo action belongs to the organization that was active.
        if (!isActiveScope(scope)) {
          return;
        }
        if (card?.wasOnBoard) {
          showToast({message: t('board:button.alreadyAdded')});
          return;
        }
        showToast({
          message: t(`confirmations.${action.name}`, {
            context: clientName && 'client',
            name: clientName,
          }),
          actionLabel: t('common:actions.undo'),
          onAction: () => undoAction(card).catch(showErrorToast),
        });
      } catch (error) {
        showErrorToast(error, 'feed');
      }
    },
    [deleteOpportunity, setMatchState, t],
  );
}
