import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetMatchState} from '../../hooks/useMatches';
import {useDeleteOpportunity} from '../../hooks/useOpportunities';
import {showErrorToast, showToast} from '../../stores/toastStore';

/** Returns a function that applies an action to a match and offers to undo it. */
export function useApplyMatchAction() {
  const {t} = useTranslation('feed');
  const {mutateAsync: setMatchState} = useSetMatchState();
  const {mutateAsync: deleteOpportunity} = useDeleteOpportunity();

  return useCallback(
    async (match, action) => {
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
        if (card?.wasOnBoard) {
          showToast({message: t('board:button.alreadyAdded')});
          return;
        }
        showToast({
          message: t(`confirmations.${action.name}`),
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
