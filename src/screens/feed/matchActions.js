export const PURSUE = {
  name: 'pursue',
  state: 'pursued',
  icon: 'albums-outline',
  tone: 'success',
};
export const DISMISS = {
  name: 'dismiss',
  state: 'dismissed',
  icon: 'eye-off-outline',
  tone: 'error',
};
const RESTORE = {
  name: 'restore',
  state: 'new',
  icon: 'arrow-undo-outline',
  tone: 'primary',
};

/** Returns the actions of a swipe to the right and of a swipe to the left. */
export function listMatchActions(match) {
  return [PURSUE, match.state === 'dismissed' ? RESTORE : DISMISS];
}
