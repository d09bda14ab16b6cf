import {apiClient, NO_ORGANIZATION} from './client';

/** @typedef {import('./schema').AgendaEntry} AgendaEntry */

/** @returns {Promise<{items: AgendaEntry[], next_cursor: string | null}>} */
export async function fetchAgenda({cursor, signal}) {
  const {data} = await apiClient.get('/agenda', {
    ...NO_ORGANIZATION,
    params: {cursor},
    signal,
  });
  return data;
}
