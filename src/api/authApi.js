import {ANONYMOUS, apiClient, NO_ORGANIZATION} from './client';

/** @typedef {import('./schema').TokenPair} TokenPair */

/** @returns {Promise<TokenPair>} */
export async function signUp(account, idempotencyKey) {
  const {data} = await apiClient.post('/auth/sign-up', account, {
    ...ANONYMOUS,
    idempotencyKey,
  });
  return data;
}

/** @returns {Promise<TokenPair>} */
export async function signIn(credentials) {
  const {data} = await apiClient.post('/auth/sign-in', credentials, ANONYMOUS);
  return data;
}

export async function signOut(refreshToken) {
  await apiClient.post(
    '/auth/sign-out',
    {refresh_token: refreshToken},
    ANONYMOUS,
  );
}

export async function requestMagicLink({email, language}) {
  await apiClient.post('/auth/magic-link', {email, language}, ANONYMOUS);
}

/** A signed-in user sends credentials, so that the server keeps the password. */
function getLinkConfig(isSignedIn) {
  return isSignedIn ? NO_ORGANIZATION : ANONYMOUS;
}

/** @returns {Promise<import('./schema').LinkPreview>} */
export async function fetchLinkPreview({token, isSignedIn}, signal) {
  const {data} = await apiClient.post(
    '/auth/link-preview',
    {token},
    {...getLinkConfig(isSignedIn), signal},
  );
  return data;
}

/** @returns {Promise<TokenPair>} */
export async function consumeMagicLink(
  {token, password, isSignedIn},
  idempotencyKey,
) {
  const {data} = await apiClient.post(
    '/auth/magic-link/consume',
    {token, password},
    {...getLinkConfig(isSignedIn), idempotencyKey},
  );
  return data;
}

export async function requestPasswordReset({email, language}) {
  await apiClient.post('/auth/password-reset', {email, language}, ANONYMOUS);
}

/** @returns {Promise<TokenPair>} */
export async function resetPassword({token, password}, idempotencyKey) {
  const {data} = await apiClient.post(
    '/auth/password-reset/consume',
    {token, password},
    {...ANONYMOUS, idempotencyKey},
  );
  return data;
}
