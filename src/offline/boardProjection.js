// Pure functions that compute the board as it will be once the server has the queued moves.
import {getCardValue, STAGES_BEFORE_SUBMISSION} from '../utils/stages';

export const NO_ASSIGNEE = 'none';

/**
 * A move's payload is `{opportunity, toStage, values, userName}`, where
 * `opportunity` is the card as the user saw it, earlier queued moves included.
 *
 * @param {import('./mutationQueue').QueuedMutation} move
 */
export function getMovedCard({id, userId, createdAt, payload}) {
  const {opportunity, toStage, values, userName} = payload;
  const logEntry = {
    id,
    kind: 'moved',
    from_stage: opportunity.stage,
    to_stage: toStage,
    by_user: userId,
    by_user_name: userName,
    at: createdAt,
    isPending: true,
  };
  return {
    ...opportunity,
    reason: null,
    ...values,
    stage: toStage,
    stage_changed_at: createdAt,
    stage_log: [...opportunity.stage_log, logEntry],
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

/** Adds `card` to its column's count and total, or subtracts it if `sign` is -1. */
export function addToTotals(columns, card, sign = 1) {
  return columns.map(column =>
    column.stage === card.stage
      ? {
          ...column,
          count: Math.max(0, column.count + sign),
          total_value: Math.max(
            0,
            Number(column.total_value) + sign * Number(getCardValue(card)),
          ).toFixed(2),
        }
      : column,
  );
}

export function projectTotals(columns, moves, assignee) {
  return moves
    .filter(move => matchesAssignee(move.payload.opportunity, assignee))
    .reduce(
      (totals, move) =>
        addToTotals(
          addToTotals(totals, move.payload.opportunity, -1),
          getMovedCard(move),
        ),
      columns,
    );
}
