import {apiClient} from './client';
import {uploadFile} from './fileTransfer';

/** @returns {Promise<import('./schema').CatalogPage>} */
export async function fetchCatalogItems(params, signal) {
  const {data} = await apiClient.get('/catalog', {params, signal});
  return data;
}

/** @param {import('./schema').CatalogItemRequest} item */
export async function createCatalogItem(item) {
  await apiClient.post('/catalog', item);
}

/** @param {import('./schema').CatalogItemRequest} item */
export async function updateCatalogItem(itemId, item) {
  await apiClient.put(`/catalog/${itemId}`, item);
}

export async function deleteCatalogItem(itemId) {
  await apiClient.delete(`/catalog/${itemId}`);
}

/** @returns {Promise<import('./schema').CatalogImportResponse>} */
export function importCatalogFile(files, file, {isPreview, options}) {
  const fields = {...options, is_preview: isPreview};
  return uploadFile(files, {path: '/catalog/import', file, fields});
}
