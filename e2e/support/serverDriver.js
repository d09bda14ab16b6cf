import {expect} from '@playwright/test';
import axios from 'axios';
import {jwtDecode} from 'jwt-decode';
import fs from 'node:fs';

import {createCnpj, createEmailAddress} from './factories';

const PASSWORD = 'certame-dev';

function createApiClient(headers) {
  const client = axios.create({
    baseURL: process.env.E2E_API_URL,
    headers,
    proxy: false,
  });
  client.interceptors.response.use(undefined, ({config, response, message}) => {
    const body = JSON.stringify(response?.data);
    throw new Error(`${config.method} ${config.url}: ${message}: ${body}`);
  });
  return client;
}

function buildAccount({email, tokens, organizationId}) {
  return {
    email,
    password: PASSWORD,
    tokens,
    userId: jwtDecode(tokens.access_token).sub,
    organizationId,
    api: createApiClient({
      Authorization: `Bearer ${tokens.access_token}`,
      'X-Organization-Id': organizationId,
    }),
  };
}

/** A new user with no organization. */
export async function signUp({
  name = 'Marina Duarte',
  email = createEmailAddress(),
} = {}) {
  const body = {name, email, password: PASSWORD};
  const {data: tokens} = await createApiClient().post('/auth/sign-up', body);
  return buildAccount({email, tokens});
}

/** A new session of a seed login or of a test's user, in their first organization. */
export async function signIn(email) {
  const body = {email, password: PASSWORD};
  const {data: tokens} = await createApiClient().post('/auth/sign-in', body);
  const {data} = await buildAccount({tokens}).api.get('/organizations');
  return buildAccount({email, tokens, organizationId: data.items[0]?.id});
}

/** Returns `account` acting in a new organization that it owns. */
export async function addOrganization(
  account,
  {
    legalName = 'Aurora Suprimentos Ltda',
    cnpj = createCnpj(),
    tier = 'premium',
  } = {},
) {
  const body = {legal_name: legalName, cnpj, size: 'small'};
  const {data} = await account.api.post('/organizations', body);
  if (tier !== 'free') {
    await setTier(data.id, tier);
  }
  return buildAccount({...account, organizationId: data.id});
}

/** A new user who has accepted an invitation to `owner`'s organization. */
export async function addMember(
  owner,
  {role = 'analyst', name = 'André Nogueira'} = {},
) {
  const member = await signUp({name});
  await owner.api.post('/members', {email: member.email, role});
  const {token} = await waitForEmail(member.email, /invitation/);
  await member.api.post('/invitations/accept', {token});
  return buildAccount({...member, organizationId: owner.organizationId});
}

/** A member of a new organization. `owner` on the result is that organization's Owner. */
export async function createAccount({role = 'owner', ...organization} = {}) {
  const owner = await addOrganization(await signUp(), organization);
  const account = role === 'owner' ? owner : await addMember(owner, {role});
  return {...account, owner};
}

export async function setTier(organizationId, tier) {
  await createApiClient().post('/dev/entitlement', {
    org_id: organizationId,
    tier,
  });
}

export async function publishNotices(records) {
  await createApiClient().post('/dev/notices', {records});
}

/** PNCP-shaped results, which replace those of the items in their `numeroItem`. */
export async function publishResults(noticeId, records) {
  await createApiClient().post('/dev/results', {notice_id: noticeId, records});
}

/** Runs each of the worker's jobs once. No worker runs otherwise. */
export async function runJobs() {
  await createApiClient().post('/dev/run-jobs');
}

export async function getPushes() {
  const {data} = await createApiClient().get('/dev/pushes');
  return data;
}

function getEmails(address) {
  const lines = fs
    .readFileSync(process.env.E2E_MAILBOX_PATH, 'utf8')
    .split('\n');
  return lines
    .slice(0, -1)
    .map(line => JSON.parse(line))
    .filter(({to}) => to === address);
}

/** The latest e-mail to `address` whose text matches, with the token of its link. */
export async function waitForEmail(address, pattern = /./) {
  const findEmail = () =>
    getEmails(address).findLast(({text}) => pattern.test(text));
  await expect.poll(findEmail, `an e-mail to ${address}`).toBeDefined();
  const email = findEmail();
  return {...email, token: email.text.match(/token=([\w-]+)/)?.[1]};
}
