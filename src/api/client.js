import axios, {CanceledError} from 'axios';
import {
  clearSession,
  isSameScope,
  setTokens,
  useSessionStore,
} from '../stores/sessionStore';
import {getErrorCode, getErrorStatus} from '../utils/errors';

const REQUEST_TIMEOUT_MS = 20_000;
const EXPIRY_MARGIN_MS = 30_000;

/**
 * Sends the access token and the active organization, and rejects with
 * `CanceledError` if the user or organization changes before the response.
 *
 * Extra request options:
 * - `organizationId` pins the request to that organization, or to none if null.
 * - `isAnonymous` sends no credentials.
 * - `idempotencyKey` makes the server answer a repeat with its first response.
 */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: {indexes: null},
});

export const ANONYMOUS = {isAnonymous: true};
export const NO_ORGANIZATION = {organizationId: null};

const refreshesByToken = new Map();

function getRefreshToken() {
  return useSessionStore.getState().tokens?.refresh_token;
}

async function exchangeRefreshToken(refreshToken) {
  const isCurrentSession = () => getRefreshToken() === refreshToken;
  try {
    const body = {refresh_token: refreshToken};
    const {data} = await apiClient.post('/auth/refresh', body, ANONYMOUS);
    if (isCurrentSession()) {
      setTokens(data);
    }
  } catch (error) {
    // Only a refusal ends the session; a network or server failure does not.
    if (getErrorCode(error) === 'invalid_refresh_token' && isCurrentSession()) {
      clearSession({isExpired: true});
    }
    throw error;
  } finally {
    refreshesByToken.delete(refreshToken);
  }
}

/** Concurrent callers share one request, because the refresh token rotates. */
function refreshSession() {
  const refreshToken = getRefreshToken();
  if (!refreshesByToken.has(refreshToken)) {
    refreshesByToken.set(refreshToken, exchangeRefreshToken(refreshToken));
  }
  return refreshesByToken.get(refreshToken);
}

function assertActiveScope({scope, organizationId, url}) {
  const session = useSessionStore.getState();
  const isSameUser = session.userId !== null && session.userId === scope.userId;
  const isPinned = organizationId !== undefined;
  if (!isSameUser || !(isPinned || isSameScope(scope, session))) {
    throw new CanceledError(
      `The scope of the request to ${url} is not active.`,
    );
  }
}

function getAuthorization() {
  return `Bearer ${useSessionStore.getState().tokens.access_token}`;
}

function isAuthenticated(config) {
  return Boolean(config) && !config.isAnonymous;
}

// A request copies the defaults when it is made. Interceptors run later, when
// the organization may already have changed.
useSessionStore.subscribe(({userId, organizationId}) => {
  apiClient.defaults.scope = {userId, organizationId};
});

apiClient.interceptors.request.use(async config => {
  if (config.idempotencyKey) {
    config.headers.set('Idempotency-Key', config.idempotencyKey);
  }
  if (config.isAnonymous) {
    return config;
  }
  assertActiveScope(config);
  const {accessTokenExpiresAt} = useSessionStore.getState();
  if (!config.isRetry && Date.now() > accessTokenExpiresAt - EXPIRY_MARGIN_MS) {
    await refreshSession();
    assertActiveScope(config);
  }
  config.headers.set('Authorization', getAuthorization());
  const {organizationId = config.scope.organizationId} = config;
  if (organizationId) {
    config.headers.set('X-Organization-Id', organizationId);
  }
  return config;
});

apiClient.interceptors.response.use(
  response => {
    if (isAuthenticated(response.config)) {
      assertActiveScope(response.config);
    }
    return response;
  },
  async error => {
    const {config} = error;
    if (!isAuthenticated(config)) {
      throw error;
    }
    assertActiveScope(config);
    if (getErrorStatus(error) !== 401 || config.isRetry) {
      throw error;
    }
    // Another request may have refreshed the token since this one was sent.
    if (config.headers.get('Authorization') === getAuthorization()) {
      await refreshSession();
    }
    return apiClient.request({...config, isRetry: true});
  },
);
