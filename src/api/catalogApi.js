import {apiClient} from './client';
import {uploadFile} from './fileTransfer';

/** @returns {Promise<import('./schema').CatalogPage>} */
export async function fetchCatalogItems(params, signal) {
  const {data} = await apiClient.get('/catalog', {params, signal});
  return data;
}

/** @returns {Promise<import('./schema').CatalogItemResponse>} */
export async function fetchCatalogItem(itemId, signal) {
  const {data} = await apiClient.get(`/catalog/${itemId}`, {signal});
  return data;
}

/** @param {import('./schema').CatalogItemRequest} item */
export async function createCatalogItem(item, idempotencyKey) {
  const {data} = await apiClient.post('/catalog', item, {idempotencyKey});
  return data;
}

/** @param {import('./schema').CatalogItemEdit} edit */
export async function updateCatalogItem(itemId, edit) {
  const {data} = await apiClient.patch(`/catalog/${itemId}`, edit);
  return data;
}

export async function deleteCatalogItem(itemId) {
  await apiClient.delete(`/catalog/${itemId}`);
}

/** @returns {Promise<import('./schema').CatalogImportResponse>} */
export function importCatalogFile(
  files,
  file,
  {isPreview, options, idempotencyKey},
) {
  const fields = {...options, is_preview: isPreview};
  return uploadFile(files, {
    path: '/catalog/import',
    file,
    fields,
    idempotencyKey,
  });
}
