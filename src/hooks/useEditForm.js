import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {
  buildEdit,
  isSameValue,
  listChangedNames,
  pickValues,
} from '../utils/edits';
import {getErrorCode} from '../utils/errors';
import {isRefusal} from '../utils/refusals';

/**
 * Makes `form`, whose default values are `toValues(record)`, edit `record` safely.
 * Untouched fields follow `record` as it is refetched. `submit` passes only the
 * changes to `mutation`, and a conflict is returned for `EditConflictSheet`.
 * Without `record`, the form creates one, and `submit` passes every field.
 *
 * @param {object} options
 * @param {(record: object) => object} options.toValues
 * @param {(values: object) => object} options.toRequest Returns every API field.
 * @param {object} [options.callbacks] Given to `mutation.mutate`.
 */
export function useEditForm({
  form,
  record,
  toValues,
  toRequest,
  mutation,
  callbacks,
}) {
  const [conflict, setConflict] = useState(null);
  const seenRecords = useRef([]);
  const unansweredValues = useRef({});
  // The form's default values are those that the user saw before typing.
  const getSeenValues = () => form.formState.defaultValues;

  function updateForm({seenValues, values = seenValues}) {
    form.reset(
      {...getSeenValues(), ...seenValues},
      {keepValues: true, keepErrors: true, keepIsSubmitted: true},
    );
    Object.entries(values).forEach(([name, value]) =>
      form.setValue(name, value, {shouldDirty: true}),
    );
  }

  const syncWithRecord = useEffectEvent(() => {
    const [seenValues, values] = [getSeenValues(), form.getValues()];
    const savedValues = toValues(record);
    const names = listChangedNames(seenValues, savedValues).filter(name =>
      [seenValues, savedValues].some(other =>
        isSameValue(values[name], other[name]),
      ),
    );
    if (names.length > 0) {
      updateForm({seenValues: pickValues(savedValues, names)});
    }
  });
  useEffect(() => {
    if (record) {
      seenRecords.current.push(record);
      syncWithRecord();
    }
  }, [record]);

  function showConflict({conflicts, current}) {
    const values = form.getValues();
    const savedValues = toValues(current);
    seenRecords.current.push(current);
    // A field of the form can map to several fields of the API.
    const isInConflict = name =>
      listChangedNames(
        toRequest(values),
        toRequest({...values, [name]: savedValues[name]}),
      ).some(changedName => conflicts.some(({field}) => field === changedName));
    const names = Object.keys(savedValues).filter(isInConflict);
    setConflict({names, values, savedValues});
  }

  /** The form can reformat a value, and the server compares its stored format. */
  function getStoredValue(name, seenValue) {
    const seenRecord = seenRecords.current.findLast(other =>
      isSameValue(toRequest(toValues(other))[name], seenValue),
    );
    return seenRecord ? seenRecord[name] : seenValue;
  }

  function buildFormEdit(seenValues, values) {
    // A field that the user has reverted may hold the value of an unanswered attempt.
    const revertedNames = Object.keys(unansweredValues.current).filter(name =>
      isSameValue(values[name], seenValues[name]),
    );
    const replacedValues = {
      ...seenValues,
      ...pickValues(unansweredValues.current, revertedNames),
    };
    const edit = buildEdit(toRequest(replacedValues), toRequest(values));
    const storedEntries = Object.entries(edit.previous).map(([name, value]) => [
      name,
      getStoredValue(name, value),
    ]);
    return {...edit, previous: Object.fromEntries(storedEntries)};
  }

  function sendValues(seenValues, values) {
    function handleError(error) {
      if (!isRefusal(error)) {
        const names = listChangedNames(seenValues, values);
        Object.assign(unansweredValues.current, pickValues(values, names));
      }
      if (getErrorCode(error) === 'edit_conflict') {
        showConflict(error.response.data);
      } else {
        callbacks?.onError?.(error);
      }
    }

    const body = record ? buildFormEdit(seenValues, values) : toRequest(values);
    mutation.mutate(body, {...callbacks, onError: handleError});
  }

  /** Saves again, with the other user's value in each of `adoptedNames`. */
  function resolveConflict(adoptedNames) {
    const seenValues = pickValues(conflict.savedValues, conflict.names);
    const values = pickValues(conflict.savedValues, adoptedNames);
    const nextSeenValues = {...getSeenValues(), ...seenValues};
    updateForm({seenValues, values});
    setConflict(null);
    form.handleSubmit(nextValues => sendValues(nextSeenValues, nextValues))();
  }

  return {
    submit: values => sendValues(getSeenValues(), values),
    conflict: conflict && {
      ...conflict,
      resolve: resolveConflict,
      dismiss: () => setConflict(null),
    },
  };
}
