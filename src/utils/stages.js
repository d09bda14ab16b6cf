// The server enforces these rules. The app repeats them to answer at once, offline too.

export const STAGES_BEFORE_SUBMISSION = ['monitoring', 'analysis', 'preparing'];
export const OPEN_STAGES = [...STAGES_BEFORE_SUBMISSION, 'submitted'];
export const FINAL_STAGES = ['awarded', 'lost'];
export const STAGES = [...OPEN_STAGES, ...FINAL_STAGES, 'dropped'];
export const STAGES_WITH_REASON = ['lost', 'dropped'];
export const REQUIRED_FIELDS = {
  submitted: 'bid_value',
  awarded: 'awarded_value',
};
export const TYPED_FIELDS = ['bid_value', 'awarded_value', 'reason'];
export const MAX_REASON_LENGTH = 500;

/** Returns the error code that forbids every move of `opportunity`, or null. */
export function getLockCode({stage, notice}) {
  if (FINAL_STAGES.includes(stage)) {
    return 'opportunity_final';
  }
  return stage === 'dropped' && notice.status === 'revoked'
    ? 'notice_revoked'
    : null;
}

/** Returns the name of the field that `toStage` requires and the card lacks, or null. */
export function findMissingField(opportunity, toStage) {
  const field = REQUIRED_FIELDS[toStage];
  return field && !opportunity[field] ? field : null;
}

/** Returns the most definite value of a card: awarded, bid or estimated. */
export function getCardValue({stage, awarded_value, bid_value, notice}) {
  return stage === 'awarded'
    ? awarded_value
    : (bid_value ?? notice.estimated_value);
}
