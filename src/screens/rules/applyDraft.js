import {removeRepeatedKeywords} from './keywordValues';

function applyDifference(values, {previous, next, keptEntries}) {
  // An entry is a word or a CNAE.
  const getKey = entry => entry.code ?? entry;
  const includesEntry = (list, entry) =>
    list.map(getKey).includes(getKey(entry));
  const remainingEntries = values.filter(
    entry =>
      !includesEntry(previous, entry) ||
      includesEntry(next, entry) ||
      includesEntry(keptEntries, entry),
  );
  const addedEntries = next.filter(
    entry =>
      !includesEntry(previous, entry) &&
      !includesEntry(remainingEntries, entry),
  );
  return [...remainingEntries, ...addedEntries];
}

/**
 * Removes from the form what only the `previous` draft had, and adds what only
 * the `next` has, which keeps the user's edits. No term of `keptValues` is removed.
 */
export function applyDraft({getValues, setValue}, previous, next, keptValues) {
  const changeValue = (name, value) =>
    setValue(name, value, {shouldDirty: true});
  const listChanges = (draftField, keptEntries) => ({
    previous: previous[draftField],
    next: next[draftField],
    keptEntries,
  });

  function changeKeywords(name, draftField) {
    const changes = listChanges(draftField, keptValues[name].keywords);
    const keywords = applyDifference(getValues(name).keywords, changes);
    changeValue(name, {
      ...getValues(name),
      keywords: removeRepeatedKeywords(keywords),
    });
  }

  changeKeywords('included', 'words');
  changeKeywords('excluded', 'excluded_keywords');
  const cnaeChanges = listChanges('cnae_details', keptValues.cnaes);
  changeValue('cnaes', applyDifference(getValues('cnaes'), cnaeChanges));
  if (next.trades.length > 0) {
    // The words of a trade are alternatives: no tender has them all.
    changeValue('included', {...getValues('included'), isJoined: true});
  }
}
