import {useEffect, useMemo} from 'react';
import {logStorageError} from '../offline/database';
import {
  filterByMembership,
  getUserList,
  saveUserList,
} from '../offline/userLists';
import {usePagedQuery} from './usePagedQuery';
import {useCurrentUser, useOrganizations} from './useSession';

/**
 * Like `usePagedQuery`, for a list that spans the user's organizations. The copy
 * under `name` outlives a switch of organization, and is read offline.
 */
export function useUserList(name, queryOptions) {
  const userId = useCurrentUser()?.id;
  const organizations = useOrganizations();
  const query = usePagedQuery({
    ...queryOptions,
    initialData: () => getUserList(name)?.data,
    initialDataUpdatedAt: () => getUserList(name)?.updatedAt,
    staleTime: 0,
  });
  const {data, dataUpdatedAt: updatedAt} = query;
  useEffect(() => {
    if (data) {
      saveUserList(name, {userId, data, updatedAt}).catch(logStorageError);
    }
  }, [name, userId, data, updatedAt]);
  const items = useMemo(
    () => filterByMembership(query.items, organizations),
    [organizations, query.items],
  );
  return {...query, items};
}
