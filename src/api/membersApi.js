import {ANONYMOUS, apiClient, NO_ORGANIZATION} from './client';

/** @typedef {import('./schema').MemberResponse} Member */

/** @returns {Promise<{items: Member[], next_cursor: string | null}>} */
export async function fetchMembers(signal) {
  const {data} = await apiClient.get('/members', {signal});
  return data;
}

/** @returns {Promise<{items: Member[], next_cursor: string | null}>} */
export async function fetchActiveMembers(signal) {
  const {data} = await apiClient.get('/members/active', {signal});
  return data;
}

/** @returns {Promise<Member>} */
export async function inviteMember({email, role}, idempotencyKey) {
  const {data} = await apiClient.post(
    '/members',
    {email, role},
    {idempotencyKey},
  );
  return data;
}

/** @returns {Promise<Member>} */
export async function resendInvitation(memberId, idempotencyKey) {
  const {data} = await apiClient.post(
    `/members/${memberId}/invitation`,
    undefined,
    {idempotencyKey},
  );
  return data;
}

/** @returns {Promise<Member>} */
export async function changeMemberRole({memberId, role}) {
  const {data} = await apiClient.patch(`/members/${memberId}`, {role});
  return data;
}

export async function removeMember(memberId) {
  await apiClient.delete(`/members/${memberId}`);
}

/** @returns {Promise<import('./schema').InvitationPreview>} */
export async function fetchInvitation(token, signal) {
  const {data} = await apiClient.post(
    '/invitations/preview',
    {token},
    {...ANONYMOUS, signal},
  );
  return data;
}

/** @returns {Promise<import('./schema').OrganizationResponse>} */
export async function acceptInvitation(token, idempotencyKey) {
  const {data} = await apiClient.post(
    '/invitations/accept',
    {token},
    {...NO_ORGANIZATION, idempotencyKey},
  );
  return data;
}
