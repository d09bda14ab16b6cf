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

/** The active organization's name for a user who has several, otherwise undefined. */
export function useClientName() {
  const organization = useOrganization();
  return useOrganizations().length > 1 ? organization?.legal_name : undefined;
}

export function canRoleEdit(role) {
  return role === 'owner' || role === 'analyst';
}

export function useRole() {
  const role = useOrganization()?.role;
  return {role, isOwner: role === 'owner', canEdit: canRoleEdit(role)};
}
