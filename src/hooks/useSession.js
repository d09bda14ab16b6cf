import {findOrganization, useSessionStore} from '../stores/sessionStore';

export function useCurrentUser() {
  return useSessionStore(state => state.user);
}

export function useOrganizations() {
  return useSessionStore(state => state.organizations);
}

export function useOrganization() {
  return useSessionStore(state =>
    findOrganization(state.organizations, state.organizationId),
  );
}

export function useRole() {
  const role = useOrganization()?.role;
  const isOwner = role === 'owner';
  return {role, isOwner, canEdit: isOwner || role === 'analyst'};
}
