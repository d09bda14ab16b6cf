import {useNavigation} from '@react-navigation/native';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  changePassword,
  deleteAccount,
  downloadPersonalData,
  fetchUser,
  requestVerificationLink,
  updateUser,
  verifyEmail,
} from '../api/accountApi';
import {fetchOrganizations} from '../api/organizationsApi';
import {ACCOUNT_KEY} from '../api/queryKeys';
import i18n from '../locales';
import {deleteUserPreferences} from '../offline/preferences';
import {discardUnsentWork} from '../offline/unsentWork';
import {useServices} from '../services/ServicesContext';
import {
  clearSession,
  findOrganization,
  setAccount,
  useSessionStore,
} from '../stores/sessionStore';
import {showToast} from '../stores/toastStore';
import {useSubmit} from './useSubmit';

/** Explains the switch when the user has lost the active organization. */
function applyAccount(account) {
  const {organizations, organizationId} = useSessionStore.getState();
  const activeOrganization = findOrganization(organizations, organizationId);
  setAccount(account);
  if (
    activeOrganization &&
    !findOrganization(account.organizations, organizationId)
  ) {
    const name = activeOrganization.legal_name;
    showToast({message: i18n.t('organization:accessLost', {name})});
  }
}

export async function syncAccount(signal) {
  const [user, organizations] = await Promise.all([
    fetchUser(signal),
    fetchOrganizations(signal),
  ]);
  if (!signal?.aborted) {
    applyAccount({user, organizations});
  }
  return {user, organizations};
}

const ACCOUNT_QUERY = {
  queryKey: ACCOUNT_KEY,
  queryFn: ({signal}) => syncAccount(signal),
};

/**
 * Keeps the user and the organizations current. They are held in the session
 * store, because they outlive the query cache of any one organization.
 */
export function useAccountSync() {
  return useQuery(ACCOUNT_QUERY);
}

/** Refetches a stale account on each navigation, so that a screen follows a changed role. */
export function useAccountSyncOnNavigation() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      navigation.addListener('state', () =>
        // After a failure, the stored account stays until the next navigation.
        queryClient.query(ACCOUNT_QUERY).catch(() => {}),
      ),
    [navigation, queryClient],
  );
}

/** Returns a function that applies a mutation's result to the account. */
export function useAccountUpdate() {
  const queryClient = useQueryClient();
  return function updateAccount(getChanges) {
    // A sync that started before the mutation would revert its result.
    queryClient.cancelQueries({queryKey: ACCOUNT_KEY});
    const account = useSessionStore.getState();
    setAccount({...account, ...getChanges(account)});
  };
}

function useUserMutation(mutationFn) {
  const updateAccount = useAccountUpdate();
  return useMutation({
    mutationFn,
    onSuccess: user => updateAccount(() => ({user})),
  });
}

export function useUpdateUser() {
  return useUserMutation(updateUser);
}

export function useVerifyEmail() {
  return useUserMutation(verifyEmail);
}

export function useRequestVerificationLink() {
  return useSubmit({mutationFn: requestVerificationLink});
}

export function useChangePassword() {
  const updateAccount = useAccountUpdate();
  return useSubmit({
    mutationFn: changePassword,
    onSuccess: () =>
      updateAccount(({user}) => ({user: {...user, has_password: true}})),
  });
}

export function useExportPersonalData() {
  const {files, share} = useServices();
  return useMutation({
    mutationFn: async fileName =>
      share.shareFile(await downloadPersonalData(files, fileName)),
  });
}

export function useDeleteAccount({onDeleted}) {
  const {files} = useServices();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      const {userId} = useSessionStore.getState();
      await Promise.allSettled([
        discardUnsentWork(files),
        deleteUserPreferences(userId),
      ]);
      clearSession();
      onDeleted();
    },
  });
}
