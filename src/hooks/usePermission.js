import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {PERMISSION_KEY} from '../api/queryKeys';

/** Tracks a permission, which the user can also change in the system settings. */
export function usePermission({name, getState, request}) {
  const queryClient = useQueryClient();
  const queryKey = [...PERMISSION_KEY, name];
  const query = useQuery({
    queryKey,
    queryFn: () => getState(),
    networkMode: 'always',
    staleTime: 0,
  });
  const mutation = useMutation({
    mutationFn: () => request(),
    onSuccess: permission => queryClient.setQueryData(queryKey, permission),
  });
  return {permission: query.data, requestPermission: mutation.mutate};
}
