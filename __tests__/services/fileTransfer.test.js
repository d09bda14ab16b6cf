import {downloadFile, uploadFile} from '../../src/api/fileTransfer';
import {setAccount, setTokens} from '../../src/stores/sessionStore';
import {getErrorCode, isNetworkError} from '../../src/utils/errors';
import {apiMock} from '../support/api';
import {buildLocalFile} from '../support/services';
import {buildTokens, ORGANIZATION, USER} from '../support/session';

const UPLOAD = {path: '/documents', file: buildLocalFile()};
const TOKENS = buildTokens();
const files = {upload: jest.fn(), download: jest.fn()};

beforeEach(() => {
  jest.resetAllMocks();
  setTokens(TOKENS);
  setAccount({user: USER, organizations: [ORGANIZATION]});
  files.upload.mockResolvedValue({status: 201, body: '{"id":"7"}'});
});

test('an upload has the session headers and no content type', async () => {
  await uploadFile(files, UPLOAD);

  expect(files.upload.mock.lastCall[0].headers).toEqual({
    Accept: expect.any(String),
    Authorization: `Bearer ${TOKENS.access_token}`,
    'X-Organization-Id': ORGANIZATION.id,
  });
});

test('null fields are left out of an upload', async () => {
  await uploadFile(files, {...UPLOAD, fields: {page: 2, expires_at: null}});

  expect(files.upload.mock.lastCall[0].fields).toEqual({page: '2'});
});

test('an expired token is refreshed and the upload repeated', async () => {
  const tokens = buildTokens({refreshToken: 'refresh-2'});
  apiMock.onPost('/auth/refresh').reply(200, tokens);
  files.upload.mockResolvedValueOnce({status: 401, body: '{}'});

  expect(await uploadFile(files, UPLOAD)).toEqual({id: '7'});
  expect(files.upload.mock.lastCall[0].headers.Authorization).toBe(
    `Bearer ${tokens.access_token}`,
  );
});

test("a refusal has the server's error code", async () => {
  files.download.mockResolvedValue({
    status: 404,
    body: '{"code":"document_not_found"}',
  });

  const code = await downloadFile(files, {path: '/documents/7/file'}).catch(
    getErrorCode,
  );

  expect(code).toBe('document_not_found');
});

test('a failed transfer is a network error', async () => {
  files.upload.mockRejectedValue(new Error('The request timed out.'));

  expect(await uploadFile(files, UPLOAD).catch(isNetworkError)).toBe(true);
});
