import {apiClient, NO_ORGANIZATION} from './client';

/** @typedef {import('./schema').AgendaEntry} AgendaEntry */

/** @returns {Promise<{items: AgendaEntry[], next_cursor: string | null}>} */
async function fetchEntries(path, {cursor, signal}) {
  const {data} = await apiClient.get(path, {
    ...NO_ORGANIZATION,
    params: {cursor},
    signal,
  });
  return data;
}

export function fetchAgenda(request) {
  return fetchEntries('/agenda', request);
}

export function fetchTodayAgenda(request) {
  return fetchEntries('/agenda/today', request);
}

/** @returns {Promise<import('./schema').CalendarSubscription>} */
export async function fetchCalendarSubscription(signal) {
  const {data} = await apiClient.get('/agenda/subscription', {
    ...NO_ORGANIZATION,
    signal,
  });
  return data;
}

/** @returns {Promise<import('./schema').CalendarAddress>} */
export async function createCalendarAddress(idempotencyKey) {
  const {data} = await apiClient.post('/agenda/subscription', undefined, {
    ...NO_ORGANIZATION,
    idempotencyKey,
  });
  return data;
}

export async function revokeCalendarAddress() {
  await apiClient.delete('/agenda/subscription', NO_ORGANIZATION);
}
