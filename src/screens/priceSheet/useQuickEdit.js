import {useTranslation} from 'react-i18next';
import {useEditPriceSheet} from '../../hooks/usePriceSheet';
import {showToast} from '../../stores/toastStore';
import {
  buildAddition,
  buildLinesChange,
  buildRemoval,
  buildUndo,
} from './sheetChanges';

/** Edits without a form of their own. Each resolves to whether it was queued. */
export function useQuickEdit(card, sheet) {
  const {t} = useTranslation('priceSheet');
  const editMutation = useEditPriceSheet(card, sheet);

  async function applyChange(change, {message, undo} = {}) {
    try {
      await editMutation.mutateAsync(change);
    } catch {
      showToast({message: t('notSaved')});
      return false;
    }
    if (message) {
      showToast({
        message,
        actionLabel: undo && t('common:actions.undo'),
        onAction: () => applyChange(undo),
      });
    }
    return true;
  }

  function editLines(lines, getValues) {
    const change = buildLinesChange(lines, getValues);
    return applyChange(change, {
      message: t('edited', {count: lines.length}),
      undo: buildUndo(change),
    });
  }

  function removeLines(lines) {
    return applyChange(buildRemoval(lines), {
      message: t('removed', {count: lines.length}),
      undo: buildAddition(lines),
    });
  }

  return {editMutation, applyChange, editLines, removeLines};
}
