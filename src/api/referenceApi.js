import {apiClient} from './client';

/** @returns {Promise<import('./schema').Cnae[]>} */
export async function fetchCnaes(q, signal) {
  const {data} = await apiClient.get('/reference/cnaes', {params: {q}, signal});
  return data.items;
}

/** @returns {Promise<import('./schema').Municipality[]>} */
export async function fetchMunicipalities(q, signal) {
  const {data} = await apiClient.get('/reference/municipalities', {
    params: {q},
    signal,
  });
  return data.items;
}
