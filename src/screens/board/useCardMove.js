import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useQueueMove} from '../../hooks/useQueueMove';
import {useRole} from '../../hooks/useSession';
import {showToast} from '../../stores/toastStore';
import {pickValues} from '../../utils/edits';
import {
  FINAL_STAGES,
  findMissingField,
  getLockCode,
  OPEN_STAGES,
  TYPED_FIELDS,
} from '../../utils/stages';

/** The steps of a move. `MoveSheets` renders the one that needs the user's input. */
export function useCardMove() {
  const {t} = useTranslation('board');
  const {isOwner} = useRole();
  const queueMutation = useQueueMove();
  const [step, setStep] = useState(null);

  const chooseStage = useCallback(card => setStep({name: 'stage', card}), []);
  const confirmReopen = card => setStep({name: 'reopen', card});
  const closeStep = () => setStep(null);

  /** Resolves to whether the move was stored. */
  async function storeMove(card, toStage, values, undoneMove) {
    try {
      const movedCard = await queueMutation.mutateAsync({
        card,
        toStage,
        values,
        undoneMove,
      });
      closeStep();
      showToast({
        message: t('move.done', {stage: t(`stages.${toStage}`)}),
        actionLabel: getLockCode(movedCard)
          ? undefined
          : t('common:actions.undo'),
        onAction: () => undoMove(card, movedCard),
      });
      return true;
    } catch {
      showToast({message: t('move.notSaved')});
      return false;
    }
  }

  function undoMove(card, movedCard) {
    const undoneMove = {
      id: movedCard.stage_log.at(-1).id,
      previousValues: pickValues(card, TYPED_FIELDS),
    };
    return storeMove(movedCard, card.stage, {reason: card.reason}, undoneMove);
  }

  /**
   * Resolves to false if the move is rejected or needs more input. With
   * `values` that the user typed earlier, only a missing one is asked for.
   */
  async function requestMove(card, toStage, values) {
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
    const isClosing = !values && !OPEN_STAGES.includes(toStage);
    if (isClosing || findMissingField({...card, ...values}, toStage)) {
      setStep({name: 'values', card, toStage});
      return false;
    }
    return storeMove(card, toStage, values);
  }

  return {
    step,
    queueMutation,
    chooseStage,
    confirmReopen,
    closeStep,
    requestMove,
    storeMove,
  };
}
