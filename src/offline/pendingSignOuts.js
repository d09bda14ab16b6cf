import {signOut} from '../api/authApi';

const STORAGE_KEY = 'certame.pendingSignOuts';

async function readRefreshTokens(secureStorage) {
  return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]');
}

async function updateRefreshTokens(secureStorage, update) {
  const refreshTokens = update(await readRefreshTokens(secureStorage));
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(refreshTokens));
}

/**
 * The server sends pushes to a session until it learns of the sign-out, so the
 * request is stored until it succeeds.
 */
export function queueSignOut(secureStorage, refreshToken) {
  return updateRefreshTokens(secureStorage, tokens => [
    ...tokens,
    refreshToken,
  ]);
}

/** Never rejects: a failed request stays queued for the next call. */
export async function sendPendingSignOuts(secureStorage) {
  try {
    for (const refreshToken of await readRefreshTokens(secureStorage)) {
      await signOut(refreshToken);
      await updateRefreshTokens(secureStorage, tokens =>
        tokens.filter(token => token !== refreshToken),
      );
    }
  } catch {
    // Sent again on the next start or reconnection.
  }
}
