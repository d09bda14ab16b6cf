import {TYPED_FIELDS} from './stages';

function isSameCardValue(name, first, second) {
  return name === 'reason'
    ? first === second
    : Number(first) === Number(second);
}

/** Returns the typed values of `conflict` that `card` does not have. */
export function getLostValues(conflict, card) {
  return Object.fromEntries(
    TYPED_FIELDS.filter(
      name =>
        conflict[name] && !isSameCardValue(name, conflict[name], card[name]),
    ).map(name => [name, conflict[name]]),
  );
}

/** Returns the stage that `conflict` asked for if `card` is in another, or null. */
export function getLostStage({to_stage}, card) {
  return to_stage === card.stage ? null : to_stage;
}

export function hasLoss(conflict, card) {
  return (
    Boolean(getLostStage(conflict, card)) ||
    Object.keys(getLostValues(conflict, card)).length > 0
  );
}
