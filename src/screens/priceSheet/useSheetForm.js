import {useRef} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useEditForm} from '../../hooks/useEditForm';
import {useEditPriceSheet} from '../../hooks/usePriceSheet';
import {listChangedNames} from '../../utils/edits';
import {parseTexts, toTexts} from '../../utils/pricing/valueText';

/**
 * A form for the fields `names` of `record`, which is a line or a lot of `sheet`.
 * `values` follows the typing. `save(onSaved)` queues what changed, with `addedValues`.
 */
export function useSheetForm({card, sheet, record, names, addedValues}) {
  const editMutation = useEditPriceSheet(card, sheet);
  const onSavedRef = useRef(null);
  const toValues = source => toTexts(source, names);
  const toRequest = texts => parseTexts(texts, names);
  const form = useForm({defaultValues: toValues(record)});

  function queueEdit(changes) {
    const onSuccess = onSavedRef.current;
    const changedNames = Object.keys(changes.previous);
    if (changedNames.length === 0) {
      onSuccess();
      return;
    }
    // A line that was added offline lacks its blank fields.
    const previous = Object.fromEntries(
      changedNames.map(name => [name, changes.previous[name] ?? null]),
    );
    const edit =
      'item_number' in record
        ? {
            lines: [
              {
                item_number: record.item_number,
                ...addedValues,
                ...changes,
                previous,
              },
            ],
          }
        : {lots: [{name: record.name, ...changes, previous}]};
    editMutation.mutate({edit}, {onSuccess});
  }

  const {submit} = useEditForm({
    form,
    record,
    toValues,
    toRequest,
    mutation: {mutate: queueEdit},
  });
  const values = toRequest(useWatch({control: form.control}));

  function save(onSaved) {
    const {defaultValues} = form.formState;
    // A stored value can break a later rule, such as a decimal limit, and must not block.
    if (listChangedNames(defaultValues, form.getValues()).length === 0) {
      onSaved();
      return;
    }
    onSavedRef.current = onSaved;
    form.handleSubmit(submit)();
  }

  return {form, values, editMutation, save};
}
