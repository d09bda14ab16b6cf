import {initializeDatabase} from '../../src/offline/database';
import {recordInstallation} from '../../src/offline/sessionPersistence';
import {apiMock, buildPage} from './api';

const TOKEN_LIFETIME_SECONDS = 100 * 365 * 24 * 3600;

export const USER = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Marina Duarte',
  email: 'marina@example.com',
  language: 'pt-BR',
  is_email_verified: true,
  has_password: true,
};

export const ORGANIZATION = {
  id: '00000000-0000-4000-8000-000000000002',
  legal_name: 'Alvorada Higiene Ltda',
  cnpj: '11222333000181',
  size: 'small',
  created_at: '2026-01-05T12:00:00Z',
  role: 'owner',
};

export function buildTokens({
  userId = USER.id,
  refreshToken = 'refresh-1',
} = {}) {
  const iat = Math.floor(Date.now() / 1000);
  const claims = {sub: userId, iat, exp: iat + TOKEN_LIFETIME_SECONDS};
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return {
    access_token: `header.${payload}.${refreshToken}`,
    refresh_token: refreshToken,
  };
}

function stubDefaultResponse(path, body) {
  if (!apiMock.handlers.get.some(({url}) => url === path)) {
    apiMock.onGet(path).reply(200, body);
  }
}

/** Stores a session on the phone, and stubs the requests that describe it. */
export async function prepareSession(
  services,
  {
    role = 'owner',
    tier = 'premium',
    user = USER,
    organizations = [{...ORGANIZATION, role}],
    isSignedIn = true,
  },
) {
  stubDefaultResponse('/me', user);
  stubDefaultResponse('/organizations', buildPage(organizations));
  stubDefaultResponse('/entitlement', {
    tier,
    expires_at: null,
    is_premium: tier !== 'free',
  });
  if (isSignedIn) {
    const tokens = JSON.stringify(buildTokens({userId: user.id}));
    await services.secureStorage.setItem('certame.tokens', tokens);
    await initializeDatabase(services.openDatabase);
    await recordInstallation();
  }
  return {user, organizations};
}
