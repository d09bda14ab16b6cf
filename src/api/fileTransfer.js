import {AxiosError} from 'axios';

import {apiClient} from './client';

/**
 * Runs `transfer` as an axios adapter, so that a file transfer has the
 * authentication, token refresh and errors of every other request.
 */
function createAdapter(transfer) {
  return async config => {
    if (!config.data) {
      // The file service sets an upload's multipart type with its boundary.
      config.headers.delete('Content-Type');
    }
    const request = {
      method: config.method.toUpperCase(),
      url: apiClient.getUri(config),
      headers: {...config.headers.toJSON()},
      body: config.data,
    };
    const {status, body, file} = await transfer(request).catch(error => {
      throw new AxiosError(error.message, AxiosError.ERR_NETWORK, config);
    });
    const response = {status, data: file ?? body, headers: {}, config};
    if (!config.validateStatus(status)) {
      const message = `Request failed with status code ${status}`;
      throw new AxiosError(
        message,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };
}

function convertToFormFields(fields) {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== null && value !== undefined)
      .map(([name, value]) => [name, String(value)]),
  );
}

/**
 * Posts `file` and the non-null `fields` as multipart data.
 *
 * @param {import('../services/ServicesContext').FileService} files
 * @returns {Promise<object>} The parsed response.
 */
export async function uploadFile(
  files,
  {path, file, fields = {}, onProgress, ...config},
) {
  const adapter = createAdapter(request =>
    files.upload({
      ...request,
      file,
      fields: convertToFormFields(fields),
      onProgress,
    }),
  );
  const {data} = await apiClient.post(path, undefined, {...config, adapter});
  return data;
}

/**
 * Sends a GET, or a POST if there is a `body`.
 *
 * @param {import('../services/ServicesContext').FileService} files
 * @returns {Promise<import('../services/ServicesContext').LocalFile>}
 */
export async function downloadFile(
  files,
  {path, params, body, organizationId, fileName, onProgress},
) {
  const adapter = createAdapter(request =>
    files.download({...request, fileName, onProgress}),
  );
  const {data} = await apiClient.request({
    method: body ? 'post' : 'get',
    url: path,
    params,
    data: body,
    organizationId,
    adapter,
  });
  return data;
}
