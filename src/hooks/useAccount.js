import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  changePassword,
  deleteAccount,
  downloadPersonalData,
  fetchUser,
  updateUser,
} from '../api/accountApi';
import {fetchOrganizations} from '../api/organizationsApi';
import {useServices} from '../services/ServicesContext';
import {
  clearSession,
  setAccount,
  useSessionStore,
} from '../stores/sessionStore';

export const ACCOUNT_KEY = ['account'];

/**
 * Keeps the user and the organizations current. They are held in the session
 * store, because they outlive the query cache of any one organization.
 */
export function useAccountSync() {
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: async ({signal}) => {
      const [user, organizations] = await Promise.all([
        fetchUser(signal),
        fetchOrganizations(signal),
      ]);
      if (!signal.aborted) {
        setAccount({user, organizations});
      }
      return {user, organizations};
    },
  });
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

export function useUpdateUser() {
  const updateAccount = useAccountUpdate();
  return useMutation({
    mutationFn: updateUser,
    onSuccess: user => updateAccount(() => ({user})),
  });
}

export function useChangePassword() {
  const updateAccount = useAccountUpdate();
  return useMutation({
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
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      clearSession();
      onDeleted();
    },
  });
}
