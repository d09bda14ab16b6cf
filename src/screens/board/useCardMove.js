import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useQueueMove} from '../../hooks/useQueueMove';
import {useRole} from '../../hooks/useSession';
import {showToast} from '../../stores/toastStore';
import {
  FINAL_STAGES,
  findMissingField,
  getLockCode,
  OPEN_STAGES,
} from '../../utils/stages';

/** The steps of a move. `MoveSheets` renders the one that needs the user's input. */
export function useCardMove() {
  const {t} = useTranslation('board');
  const {isOwner} = useRole();
  const queueing = useQueueMove();
  const [step, setStep] = useState(null);

  const chooseStage = useCallback(card => setStep({name: 'stage', card}), []);
  const confirmReopen = card => setStep({name: 'reopen', card});
  const closeStep = () => setStep(null);

  /** Resolves to whether the move was stored. */
  async function storeMove(card, toStage, values) {
    try {
      const movedCard = await queueing.mutateAsync({card, toStage, values});
      closeStep();
      showToast({
        message: t('move.done', {stage: t(`stages.${toStage}`)}),
        actionLabel: getLockCode(movedCard)
          ? undefined
          : t('common:actions.undo'),
        onAction: () => storeMove(movedCard, card.stage, {reason: card.reason}),
      });
      return true;
    } catch {
      showToast({message: t('move.notSaved')});
      return false;
    }
  }

  /** Resolves to false if the move is rejected or needs more input. */
  async function requestMove(card, toStage) {
    const lockCode = getLockCode(card);
    if (lockCode) {
      const canReopen = isOwner && FINAL_STAGES.includes(card.stage);
      showToast({
        message: t(`errors.${lockCode}`),
        actionLabel: canReopen ? t('detail.reopen') : undefined,
        onAction: () => confirmReopen(card),
      });
      return false;
    }
    if (findMissingField(card, toStage) || !OPEN_STAGES.includes(toStage)) {
      setStep({name: 'values', card, toStage});
      return false;
    }
    return storeMove(card, toStage);
  }

  return {
    step,
    queueing,
    chooseStage,
    confirmReopen,
    closeStep,
    requestMove,
    storeMove,
  };
}
