import MockAdapter from 'axios-mock-adapter';

import {apiClient} from '../../src/api/client';

/** Stubs the API. A request without a stub gets 404. */
export const apiMock = new MockAdapter(apiClient);

afterEach(() => apiMock.reset());

export function buildPage(items, nextCursor = null) {
  return {items, next_cursor: nextCursor};
}

/** The JSON bodies that the app has sent to `path`, oldest first. */
export function getRequestBodies(method, path) {
  return apiMock.history[method]
    .filter(({url}) => url === path)
    .map(({data}) => JSON.parse(data ?? 'null'));
}

/** Stubs a GET that is answered only when the returned function is called. */
export function deferResponse(path) {
  let sendResponse;
  const response = new Promise(resolve => {
    sendResponse = body => resolve([200, body]);
  });
  apiMock.onGet(path).reply(() => response);
  return sendResponse;
}
