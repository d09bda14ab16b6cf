import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  changeMemberRole,
  fetchActiveMembers,
  fetchInvitation,
  fetchMembers,
  inviteMember,
  removeMember,
  resendInvitation,
} from '../api/membersApi';
import {ACCOUNT_KEY, INVITATION_KEY, MEMBERS_KEY} from '../api/queryKeys';
import {usePagedQuery} from './usePagedQuery';
import {useSubmit} from './useSubmit';

/** Includes invitations; only an owner can read it. */
export function useMembers() {
  return usePagedQuery({
    queryKey: MEMBERS_KEY,
    fetchPage: ({signal}) => fetchMembers(signal),
    meta: {persist: true},
  });
}

export function useActiveMembers() {
  return usePagedQuery({
    queryKey: [...MEMBERS_KEY, 'active'],
    fetchPage: ({signal}) => fetchActiveMembers(signal),
    meta: {persist: true},
  });
}

function useMemberMutation(
  mutationFn,
  {amend, affectedKeys = [MEMBERS_KEY]} = {},
) {
  const queryClient = useQueryClient();
  return useSubmit({
    mutationFn,
    amend,
    onSettled: () => {
      affectedKeys.forEach(queryKey =>
        queryClient.invalidateQueries({queryKey}),
      );
    },
  });
}

export function useInviteMember() {
  return useMemberMutation(inviteMember, {
    amend: (member, {email, role}, sendAsNew) =>
      member.email === email.toLowerCase()
        ? changeMemberRole({memberId: member.id, role})
        : sendAsNew(),
  });
}

export function useResendInvitation() {
  return useMemberMutation(resendInvitation);
}

/** Also refreshes the account, because owners can change their own role. */
export function useChangeMemberRole() {
  return useMemberMutation(changeMemberRole, {
    affectedKeys: [MEMBERS_KEY, ACCOUNT_KEY],
  });
}

export function useRemoveMember() {
  return useMemberMutation(removeMember);
}

export function useInvitation(token) {
  return useQuery({
    queryKey: [...INVITATION_KEY, token],
    queryFn: ({signal}) => fetchInvitation(token, signal),
    gcTime: 0,
  });
}
