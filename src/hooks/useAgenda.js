import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {
  createCalendarAddress,
  fetchAgenda,
  fetchCalendarSubscription,
  revokeCalendarAddress,
} from '../api/agendaApi';
import {AGENDA_KEY, CALENDAR_SUBSCRIPTION_KEY} from '../api/queryKeys';
import {getCachedAgenda, saveAgenda} from '../offline/agendaCache';
import {logStorageError} from '../offline/database';
import {findOrganization} from '../stores/sessionStore';
import {usePagedQuery, usePagePrefetch} from './usePagedQuery';
import {useScreenQuery} from './useScreenQuery';
import {useCurrentUser, useOrganizations} from './useSession';
import {useSubmit} from './useSubmit';

const OFFLINE_PAGE_COUNT = 3;

export function useAgenda() {
  const organizations = useOrganizations();
  const query = usePagedQuery({
    queryKey: AGENDA_KEY,
    fetchPage: fetchAgenda,
    initialData: () => getCachedAgenda()?.data,
    initialDataUpdatedAt: () => getCachedAgenda()?.updatedAt,
    staleTime: 0,
  });
  const items = useMemo(
    () =>
      query.items.filter(entry =>
        findOrganization(organizations, entry.org_id),
      ),
    [organizations, query.items],
  );
  return {...query, items};
}

/** Keeps the phone's copy of the agenda current, even if its screen is never opened. */
export function useAgendaSync() {
  const userId = useCurrentUser()?.id;
  const query = useAgenda();
  const {data, dataUpdatedAt: updatedAt} = query;
  usePagePrefetch(query, OFFLINE_PAGE_COUNT);
  useEffect(() => {
    if (data) {
      saveAgenda({userId, data, updatedAt}).catch(logStorageError);
    }
  }, [userId, data, updatedAt]);
}

export function useCalendarSubscription() {
  return useScreenQuery({
    queryKey: CALENDAR_SUBSCRIPTION_KEY,
    queryFn: ({signal}) => fetchCalendarSubscription(signal),
    gcTime: 0,
  });
}

function useRefreshSubscription() {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({queryKey: CALENDAR_SUBSCRIPTION_KEY});
}

export function useCreateCalendarAddress() {
  return useSubmit({
    mutationFn: (_variables, idempotencyKey) =>
      createCalendarAddress(idempotencyKey),
    onSuccess: useRefreshSubscription(),
  });
}

export function useRevokeCalendarAddress() {
  return useMutation({
    mutationFn: () => revokeCalendarAddress(),
    onSuccess: useRefreshSubscription(),
  });
}
