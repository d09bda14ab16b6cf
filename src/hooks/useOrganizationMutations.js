import {useMutation} from '@tanstack/react-query';
import {acceptInvitation} from '../api/membersApi';
import {
  createOrganization,
  deleteOrganization,
  leaveOrganization,
  updateOrganization,
} from '../api/organizationsApi';
import {useAccountUpdate} from './useAccount';
import {useOrganization} from './useSession';

// These mutations can switch organization, which unmounts the calling screen and
// drops the callbacks given to `mutate`. Each hook takes `onSuccess` instead.

function omitOrganization(organizations, organizationId) {
  return organizations.filter(({id}) => id !== organizationId);
}

function useOrganizationUpsert(mutationFn, {onSuccess} = {}) {
  const updateAccount = useAccountUpdate();
  return useMutation({
    mutationFn,
    onSuccess: organization => {
      updateAccount(({organizations}) => ({
        organizations: [
          ...omitOrganization(organizations, organization.id),
          organization,
        ].sort((a, b) => a.legal_name.localeCompare(b.legal_name)),
        organizationId: organization.id,
      }));
      onSuccess?.(organization);
    },
  });
}

function useOrganizationRemoval(mutationFn, {onSuccess}) {
  const updateAccount = useAccountUpdate();
  const {id} = useOrganization();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      updateAccount(({organizations}) => ({
        organizations: omitOrganization(organizations, id),
      }));
      onSuccess();
    },
  });
}

export function useCreateOrganization(options) {
  return useOrganizationUpsert(createOrganization, options);
}

export function useUpdateOrganization() {
  return useOrganizationUpsert(updateOrganization);
}

export function useAcceptInvitation(options) {
  return useOrganizationUpsert(acceptInvitation, options);
}

export function useLeaveOrganization(options) {
  return useOrganizationRemoval(leaveOrganization, options);
}

export function useDeleteOrganization(options) {
  return useOrganizationRemoval(deleteOrganization, options);
}
