import {useMutation, useQueryClient} from '@tanstack/react-query';
import {acceptInvitation} from '../api/membersApi';
import {
  createOrganization,
  deleteOrganization,
  leaveOrganization,
  updateOrganization,
} from '../api/organizationsApi';
import {ACCOUNT_KEY} from '../api/queryKeys';
import {useAccountUpdate} from './useAccount';
import {useOrganization} from './useSession';
import {useSubmit} from './useSubmit';

// These mutations can switch organization, which unmounts the calling screen and
// drops the callbacks given to `mutate`. Each hook takes `onSuccess` instead.

function omitOrganization(organizations, organizationId) {
  return organizations.filter(({id}) => id !== organizationId);
}

function useOrganizationUpsert({onSuccess, ...options}) {
  const queryClient = useQueryClient();
  const updateAccount = useAccountUpdate();
  return useSubmit({
    ...options,
    // A request whose response was lost may still have succeeded.
    onError() {
      queryClient.invalidateQueries({queryKey: ACCOUNT_KEY});
    },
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
  return useOrganizationUpsert({
    ...options,
    mutationFn: createOrganization,
    amend: ({id}, fields) => updateOrganization(id, fields),
  });
}

export function useUpdateOrganization() {
  const {id} = useOrganization();
  return useOrganizationUpsert({
    mutationFn: edit => updateOrganization(id, edit),
  });
}

export function useAcceptInvitation(options) {
  return useOrganizationUpsert({...options, mutationFn: acceptInvitation});
}

export function useLeaveOrganization(options) {
  return useOrganizationRemoval(leaveOrganization, options);
}

export function useDeleteOrganization(options) {
  return useOrganizationRemoval(deleteOrganization, options);
}
