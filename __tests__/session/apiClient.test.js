import {apiClient} from '../../src/api/client';
import {
  clearSession,
  selectOrganization,
  setAccount,
  setTokens,
  useSessionStore,
} from '../../src/stores/sessionStore';
import {apiMock, getRequestBodies} from '../support/api';
import {buildTokens, USER} from '../support/session';

const NEW_TOKENS = buildTokens({refreshToken: 'refresh-2'});
const CANCELED = {code: 'ERR_CANCELED'};

function acceptOnlyNewToken(path) {
  apiMock
    .onAny(path)
    .reply(({headers}) =>
      headers.Authorization === `Bearer ${NEW_TOKENS.access_token}`
        ? [200, 'accepted']
        : [401],
    );
}

function getSentOrganizationIds(path) {
  return apiMock.history
    .filter(({url}) => url === path)
    .map(({headers}) => headers['X-Organization-Id']);
}

beforeEach(() => {
  clearSession();
  setTokens(buildTokens());
  setAccount({user: USER, organizations: [{id: 'first'}, {id: 'second'}]});
});

afterEach(() => jest.restoreAllMocks());

test('a request names the active organization unless it is pinned', async () => {
  apiMock.onGet('/rules').reply(200);

  await apiClient.get('/rules');
  await apiClient.get('/rules', {organizationId: 'second'});
  await apiClient.get('/rules', {organizationId: null});

  expect(getSentOrganizationIds('/rules')).toEqual([
    'first',
    'second',
    undefined,
  ]);
});

test('concurrent refused requests share one refresh', async () => {
  acceptOnlyNewToken('/rules');
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  const responses = await Promise.all([
    apiClient.get('/rules'),
    apiClient.get('/rules'),
  ]);

  expect(responses.map(({data}) => data)).toEqual(['accepted', 'accepted']);
  expect(getRequestBodies('post', '/auth/refresh')).toEqual([
    {refresh_token: 'refresh-1'},
  ]);
});

test('a retried request keeps its body', async () => {
  acceptOnlyNewToken('/rules');
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await apiClient.post('/rules', {name: 'Limpeza'});

  expect(getRequestBodies('post', '/rules')).toEqual([
    {name: 'Limpeza'},
    {name: 'Limpeza'},
  ]);
});

test('an expired token is refreshed before the request', async () => {
  useSessionStore.setState({accessTokenExpiresAt: 0});
  acceptOnlyNewToken('/rules');
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await apiClient.get('/rules');

  expect(apiMock.history.map(({url}) => url)).toEqual([
    '/auth/refresh',
    '/rules',
  ]);
});

test('a clock that is ahead does not make a new token look expired', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2300-01-01'));
  setTokens(NEW_TOKENS);
  acceptOnlyNewToken('/rules');

  await apiClient.get('/rules');

  expect(apiMock.history.map(({url}) => url)).toEqual(['/rules']);
});

test('a request is retried only once', async () => {
  apiMock.onGet('/rules').reply(401);
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await expect(apiClient.get('/rules')).rejects.toMatchObject({
    response: {status: 401},
  });

  expect(apiMock.history.get).toHaveLength(2);
});

test('a refused refresh ends the session', async () => {
  apiMock.onGet('/rules').reply(401);
  apiMock.onPost('/auth/refresh').reply(401, {code: 'invalid_refresh_token'});

  await expect(apiClient.get('/rules')).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({
    tokens: null,
    isExpired: true,
  });
});

test.each([
  ['a network failure', stub => stub.networkError()],
  ['a server error', stub => stub.reply(503)],
  ['a 401 from a proxy', stub => stub.reply(401, '<html></html>')],
])('%s during the refresh keeps the session', async (_cause, failRequest) => {
  apiMock.onGet('/rules').reply(401);
  failRequest(apiMock.onPost('/auth/refresh'));

  await expect(apiClient.get('/rules')).rejects.toThrow();

  expect(useSessionStore.getState().tokens.refresh_token).toBe('refresh-1');
});

test('a refresh that finishes after sign-out does not restore the session', async () => {
  apiMock.onGet('/rules').reply(401);
  apiMock.onPost('/auth/refresh').reply(() => {
    clearSession();
    return [200, NEW_TOKENS];
  });

  await expect(apiClient.get('/rules')).rejects.toMatchObject(CANCELED);

  expect(useSessionStore.getState().tokens).toBeNull();
});

test('a response that arrives after a switch of organization is discarded', async () => {
  apiMock.onGet('/rules').reply(() => {
    selectOrganization('second');
    return [200];
  });

  await expect(apiClient.get('/rules')).rejects.toMatchObject(CANCELED);
});

test('a request made just before a switch is not sent to the new organization', async () => {
  apiMock.onPost('/rules').reply(201);

  const request = apiClient.post('/rules');
  selectOrganization('second');

  await expect(request).rejects.toMatchObject(CANCELED);
  expect(getSentOrganizationIds('/rules')).not.toContain('second');
});

test('a write is not retried in the organization selected during the refresh', async () => {
  acceptOnlyNewToken('/rules');
  apiMock.onPost('/auth/refresh').reply(() => {
    selectOrganization('second');
    return [200, NEW_TOKENS];
  });

  await expect(apiClient.post('/rules')).rejects.toMatchObject(CANCELED);

  expect(getSentOrganizationIds('/rules')).toEqual(['first']);
});

test('a pinned request survives a switch of organization', async () => {
  apiMock.onPost('/rules').reply(() => {
    selectOrganization('second');
    return [201];
  });

  const response = await apiClient.post(
    '/rules',
    {},
    {organizationId: 'first'},
  );

  expect(response.status).toBe(201);
});
