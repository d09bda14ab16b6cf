import {useMutation, useQueryClient} from '@tanstack/react-query';
import {
  createCalendarAddress,
  fetchAgenda,
  fetchCalendarSubscription,
  fetchTodayAgenda,
  revokeCalendarAddress,
} from '../api/agendaApi';
import {
  AGENDA_KEY,
  CALENDAR_SUBSCRIPTION_KEY,
  TODAY_AGENDA_KEY,
} from '../api/queryKeys';
import {usePagePrefetch} from './usePagedQuery';
import {useScreenQuery} from './useScreenQuery';
import {useSubmit} from './useSubmit';
import {useUserList} from './useUserList';

const OFFLINE_PAGE_COUNT = 3;

export function useAgenda() {
  return useUserList('agenda', {queryKey: AGENDA_KEY, fetchPage: fetchAgenda});
}

/** Keeps the phone's copy of the agenda current, even if its screen is never opened. */
export function useAgendaSync() {
  usePagePrefetch(useAgenda(), OFFLINE_PAGE_COUNT);
}

/** Loads every page, because the entries are counted and filtered on the phone. */
export function useTodayAgenda() {
  const query = useUserList('todayAgenda', {
    queryKey: TODAY_AGENDA_KEY,
    fetchPage: fetchTodayAgenda,
  });
  usePagePrefetch(query, Infinity);
  return query;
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
