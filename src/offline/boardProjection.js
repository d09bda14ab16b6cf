// Pure functions that compute the board as it will be once the server has the queued moves.
import {
  getCardValue,
  STAGES_BEFORE_SUBMISSION,
  TYPED_FIELDS,
} from '../utils/stages';

export const NO_ASSIGNEE = 'none';

/**
 * A move's payload is `{opportunity, toStage, values, userName, undoneMove}`, where
 * `opportunity` is the card as the user saw it, earlier queued moves included. Only
 * an undo has `undoneMove`: the `id` of that move and the card's `previousValues`.
 *
 * @param {import('./mutationQueue').QueuedMutation} move
 */
export function getMovedCard({id, userId, createdAt, payload}) {
  const {opportunity, toStage, values, userName, undoneMove} = payload;
  const card = {
    ...opportunity,
    reason: null,
    ...undoneMove?.previousValues,
    ...values,
  };
  const action = {by_user: userId, by_user_name: userName, at: createdAt};
  const logEntry = {
    ...action,
    id,
    kind: 'moved',
    from_stage: opportunity.stage,
    to_stage: toStage,
    isPending: true,
  };
  const changes = TYPED_FIELDS.filter(
    field => card[field] !== opportunity[field],
  ).map(field => ({
    ...action,
    action_id: id,
    field,
    old_value: opportunity[field],
    new_value: card[field],
  }));
  return {
    ...card,
    stage: toStage,
    stage_changed_at: createdAt,
    stage_log: [...opportunity.stage_log, logEntry],
    // A card that version 1.0 queued has no field changes.
    field_changes: [...(opportunity.field_changes ?? []), ...changes],
    isPending: true,
  };
}

/** Returns each moved card, by id, as its last move leaves it. */
export function indexMovedCards(moves) {
  return new Map(
    moves.map(move => [move.payload.opportunity.id, getMovedCard(move)]),
  );
}

/** `assignee` is a user id, NO_ASSIGNEE, or null for every card. */
export function matchesAssignee(card, assignee) {
  return !assignee || assignee === (card.assignee_id ?? NO_ASSIGNEE);
}

function getSortKey({stage, notice, stage_changed_at}) {
  if (!STAGES_BEFORE_SUBMISSION.includes(stage)) {
    return -Date.parse(stage_changed_at);
  }
  return notice.proposal_deadline
    ? Date.parse(notice.proposal_deadline)
    : Number.MAX_SAFE_INTEGER;
}

/** Returns a column's `cards` with `changedCards` moved in or out, in the server's order. */
export function projectColumn(cards, changedCards, {stage, assignee}) {
  const cardsById = new Map(
    [...cards, ...changedCards].map(card => [card.id, card]),
  );
  return [...cardsById.values()]
    .filter(card => card.stage === stage && matchesAssignee(card, assignee))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** @returns {import('../api/schema').CountedCard} */
export function countCard(card) {
  return {id: card.id, stage: card.stage, value: getCardValue(card)};
}

/** Adds a counted card to its column's count and total, or subtracts it if `sign` is -1. */
export function addToTotals(columns, {stage, value}, sign = 1) {
  return columns.map(column =>
    column.stage === stage
      ? {
          ...column,
          count: Math.max(0, column.count + sign),
          total_value: Math.max(
            0,
            Number(column.total_value) + sign * Number(value),
          ).toFixed(2),
        }
      : column,
  );
}

/**
 * Returns `board` with `movedCard` in place of `seenCard`. `counted_cards` comes
 * first, because the totals can already include a move whose response was lost.
 *
 * @param {import('../api/schema').BoardResponse} board
 */
export function replaceInTotals(board, seenCard, movedCard, assignee) {
  const countedCard =
    board.counted_cards.find(({id}) => id === seenCard.id) ??
    (matchesAssignee(seenCard, assignee) && countCard(seenCard));
  const columns = countedCard
    ? addToTotals(board.columns, countedCard, -1)
    : board.columns;
  const otherCards = board.counted_cards.filter(({id}) => id !== seenCard.id);
  return matchesAssignee(movedCard, assignee)
    ? {
        columns: addToTotals(columns, countCard(movedCard)),
        counted_cards: [...otherCards, countCard(movedCard)],
      }
    : {columns, counted_cards: otherCards};
}

export function projectTotals(board, moves, assignee) {
  return moves.reduce(
    (totals, move) =>
      replaceInTotals(
        totals,
        move.payload.opportunity,
        getMovedCard(move),
        assignee,
      ),
    board,
  ).columns;
}
