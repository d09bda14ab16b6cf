import {hashKey} from '@tanstack/react-query';

export function isSameValue(first, second) {
  return hashKey([first]) === hashKey([second]);
}

export function listChangedNames(previous, next) {
  return Object.keys(next).filter(
    name => !isSameValue(previous[name], next[name]),
  );
}

export function pickValues(values, names) {
  return Object.fromEntries(names.map(name => [name, values[name]]));
}

/** Returns a PATCH body: the fields that differ, and the values that they replace. */
export function buildEdit(previous, next) {
  const names = listChangedNames(previous, next);
  return {...pickValues(next, names), previous: pickValues(previous, names)};
}
