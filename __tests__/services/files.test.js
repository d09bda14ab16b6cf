import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {files} from '../../src/services/files';
import {sanitizeFileName} from '../../src/services/fileStorage';
import BlobUtil, {createTask, disk} from './fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('./fakeBlobUtil'));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isKnownType: ({value}) => ({
    UTType: value === 'application/pdf' ? 'com.adobe.pdf' : null,
  }),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const PDF_ONLY = {mimeTypes: ['application/pdf']};
const REQUEST = {url: 'http://127.0.0.1:9/documents', headers: {}};

function stubSelection(overrides) {
  const name = 'Certidão #1.pdf';
  pick.mockResolvedValue([
    {
      uri: 'content://downloads/7',
      name,
      type: 'application/pdf',
      size: null,
      ...overrides,
    },
  ]);
  keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => {
    disk.set(`/cache/copy/${fileName}`, '%PDF');
    return [
      {
        status: 'success',
        localUri: encodeURI(`file:///cache/copy/${fileName}`),
      },
    ];
  });
}

function stubDownload(response) {
  const fetch = jest.fn(() => {
    const task = createTask();
    disk.set(BlobUtil.config.mock.lastCall[0].path, response.body);
    task.respond(response);
    return task;
  });
  BlobUtil.config.mockReturnValue({fetch});
  return fetch;
}

async function startUpload(options) {
  const task = createTask();
  BlobUtil.fetch.mockReturnValue(task);
  const file = await files.pick(PDF_ONLY);
  const upload = files.upload({...REQUEST, file, fields: {}, ...options});
  await jest.advanceTimersByTimeAsync(0);
  return {task, upload};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Platform.OS = 'android';
  BlobUtil.fs.dirs.DocumentDir = '/documents';
  disk.clear();
  stubSelection();
});

describe('pick', () => {
  test('a content URI is copied to private storage', async () => {
    expect(await files.pick(PDF_ONLY)).toEqual({
      uri: expect.stringMatching(
        /^file:\/\/\/documents\/uploads\/[\w-]+\/Certid%C3%A3o%20_1\.pdf$/,
      ),
      name: 'Certidão #1.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 4,
    });
  });

  test('cancelling resolves to null', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await files.pick(PDF_ONLY)).toBeNull();
  });

  test('a failed copy rejects with its cause', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

    await expect(files.pick(PDF_ONLY)).rejects.toThrow('ENOSPC');
  });

  test('a HEIC file from a provider that ignores the filter keeps its type', async () => {
    stubSelection({name: 'IMG_1.heic', type: 'image/heic'});

    expect((await files.pick(PDF_ONLY)).mimeType).toBe('image/heic');
  });

  test('a file without metadata gets a name and a type', async () => {
    stubSelection({name: null, type: null});

    expect(await files.pick(PDF_ONLY)).toMatchObject({
      name: 'file',
      mimeType: 'application/octet-stream',
    });
  });

  test('iOS filters by type identifier', async () => {
    Platform.OS = 'ios';

    await files.pick({mimeTypes: ['application/pdf', 'unknown/type']});

    expect(pick).toHaveBeenCalledWith({type: ['com.adobe.pdf']});
  });
});

test.each([
  ['../../certame.db', '_.._certame.db'],
  ['a"\r\nb.pdf', 'a___b.pdf'],
  ['100%.pdf', '100_.pdf'],
  ['..', 'file'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(96)}.pdf`],
])('file name %# is made safe', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

describe('upload', () => {
  test('the fields and the decoded path are sent as parts', async () => {
    await startUpload({fields: {title: 'CND'}});

    const [storedPath] = disk.keys();
    expect(BlobUtil.fetch).toHaveBeenCalledWith('POST', REQUEST.url, {}, [
      {name: 'title', data: 'CND'},
      {
        name: 'file',
        filename: 'Certidão _1.pdf',
        type: 'application/pdf',
        data: `ReactNativeBlobUtil-file://${storedPath}`,
      },
    ]);
  });

  test('progress is reported as a fraction', async () => {
    const onProgress = jest.fn();
    const {task} = await startUpload({onProgress});

    task.reportProgress(5, -1);
    task.reportProgress(5, 20);

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  test('a stalled transfer is cancelled', async () => {
    const {upload} = await startUpload();

    jest.advanceTimersByTime(90_000);

    await expect(upload).rejects.toThrow('canceled');
  });

  test('a slow transfer that progresses is not cancelled', async () => {
    const {task, upload} = await startUpload();

    jest.advanceTimersByTime(80_000);
    task.reportProgress(1, 2);
    jest.advanceTimersByTime(80_000);
    task.respond({status: 201, body: '{}'});

    expect(await upload).toEqual({status: 201, body: '{}'});
  });

  test('a missing file is not sent as an empty one', async () => {
    const file = await files.pick(PDF_ONLY);
    disk.clear();

    await expect(files.upload({...REQUEST, file, fields: {}})).rejects.toThrow(
      'No such file',
    );
  });
});

describe('download', () => {
  const request = {...REQUEST, method: 'GET', fileName: 'Edital 10/2027'};

  test('a POST sends its body', async () => {
    const fetch = stubDownload({status: 200, body: 'PK'});

    await files.download({...request, method: 'POST', body: '{"a":1}'});

    expect(fetch).toHaveBeenCalledWith('POST', REQUEST.url, {}, '{"a":1}');
  });

  test('the type comes from the response', async () => {
    stubDownload({
      status: 200,
      headers: {'Content-Type': 'application/zip; q=1'},
      body: 'PK',
    });

    expect((await files.download(request)).file).toMatchObject({
      mimeType: 'application/zip',
      sizeBytes: 2,
    });
  });

  test('an error returns its body and leaves no file', async () => {
    stubDownload({status: 404, body: '{"code":"document_not_found"}'});

    expect(await files.download(request)).toEqual({
      status: 404,
      body: '{"code":"document_not_found"}',
    });
    expect(disk.size).toBe(0);
  });

  test('clearing downloads keeps the files that await upload', async () => {
    stubDownload({status: 200, body: 'PK'});
    await files.download(request);
    await files.pick(PDF_ONLY);

    await files.clearDownloads();

    expect([...disk.values()]).toEqual(['%PDF']);
  });
});

test('a file is found after an update has moved the app directory', async () => {
  disk.set('/new/uploads/1/cnd.pdf', '%PDF');
  BlobUtil.fs.dirs.DocumentDir = '/new';

  await files.delete({uri: 'file:///old/uploads/1/cnd.pdf'});

  expect(disk.size).toBe(0);
});

test('a picked file that no upload refers to is deleted', async () => {
  const directory = `${BlobUtil.fs.dirs.DocumentDir}/uploads`;
  disk.set(`${directory}/1/cnd.pdf`, '%PDF');
  disk.set(`${directory}/2/cnd.pdf`, '%PDF');

  await files.retainUploads([{uri: 'file:///old/uploads/2/cnd.pdf'}]);

  expect([...disk.keys()]).toEqual([`${directory}/2/cnd.pdf`]);
});

test('a file that no app can view opens in the share sheet', async () => {
  BlobUtil.android.actionViewIntent.mockRejectedValue({code: 'ENOAPP'});
  const uri = 'file:///cache/downloads/1/edital.rar';

  await files.open({uri, mimeType: 'application/x-rar'});

  expect(Share.open).toHaveBeenCalledWith({
    url: uri,
    type: 'application/x-rar',
    failOnCancel: false,
  });
});
