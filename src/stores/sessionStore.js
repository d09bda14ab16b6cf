import {jwtDecode} from 'jwt-decode';
import {create} from 'zustand';

const SIGNED_OUT_STATE = {
  tokens: null,
  accessTokenExpiresAt: 0,
  userId: null,
  user: null,
  organizations: [],
  organizationId: null,
  isExpired: false,
};

export const useSessionStore = create(() => SIGNED_OUT_STATE);

export function findOrganization(organizations, organizationId) {
  return organizations.find(({id}) => id === organizationId);
}

/** Stores tokens that the server has just issued. */
export function setTokens({access_token, refresh_token}) {
  const {sub: userId, iat, exp} = jwtDecode(access_token);
  useSessionStore.setState(state => ({
    ...(state.userId === userId ? state : SIGNED_OUT_STATE),
    userId,
    tokens: {access_token, refresh_token},
    // Counted from receipt, because the phone's clock can be wrong.
    accessTokenExpiresAt: Date.now() + (exp - iat) * 1000,
  }));
}

/** Stores tokens that an earlier run of the app received. */
export function restoreTokens(tokens) {
  const {sub: userId, exp} = jwtDecode(tokens.access_token);
  useSessionStore.setState({tokens, userId, accessTokenExpiresAt: exp * 1000});
}

/**
 * Activates the organization with `organizationId`, or keeps the active one, or
 * takes the first: whichever `organizations` has.
 */
export function setAccount({user, organizations, organizationId}) {
  useSessionStore.setState(state => {
    const organization =
      findOrganization(organizations, organizationId) ??
      findOrganization(organizations, state.organizationId) ??
      organizations[0];
    return {user, organizations, organizationId: organization?.id ?? null};
  });
}

export function selectOrganization(organizationId) {
  setAccount({...useSessionStore.getState(), organizationId});
}

/** The `org_id` of `record` unless that organization is active, for a request's `organizationId`. */
export function getInactiveOrganizationId(record) {
  const {organizationId} = useSessionStore.getState();
  return record.org_id === organizationId ? undefined : record.org_id;
}

/** `isExpired` means that the server, not the user, ended the session. */
export function clearSession({isExpired = false} = {}) {
  useSessionStore.setState({...SIGNED_OUT_STATE, isExpired});
}

/** A scope is the user and organization that own a request or a cache. */
export function isSameScope(first, second) {
  return (
    first.userId === second.userId &&
    first.organizationId === second.organizationId
  );
}

export function isActiveScope(scope) {
  return isSameScope(scope, useSessionStore.getState());
}
