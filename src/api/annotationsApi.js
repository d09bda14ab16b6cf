import {apiClient} from './client';
import {getNoticePath} from './noticesApi';

/** @returns {Promise<import('./schema').AnnotationThreadPage>} */
export async function fetchAnnotationThreads(noticeId, cursor, signal) {
  const {data} = await apiClient.get(`${getNoticePath(noticeId)}/annotations`, {
    params: {cursor},
    signal,
  });
  return data;
}

/**
 * @param {import('./schema').AnnotationRequest} request
 * @returns {Promise<import('./schema').AnnotationResponse>}
 */
export async function createAnnotation(noticeId, request, organizationId) {
  const {data} = await apiClient.post(
    `${getNoticePath(noticeId)}/annotations`,
    request,
    {organizationId},
  );
  return data;
}

/** @returns {Promise<import('./schema').AnnotationResponse>} */
export async function updateAnnotation(id, edit) {
  const {data} = await apiClient.patch(`/annotations/${id}`, edit);
  return data;
}

export async function deleteAnnotation(id) {
  await apiClient.delete(`/annotations/${id}`);
}
