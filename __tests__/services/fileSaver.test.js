// Runs the library's own JavaScript, over a stand-in for its native module.
import {Platform, TurboModuleRegistry} from 'react-native';

const nativePicker = {saveDocument: jest.fn(), writeDocuments: jest.fn()};
const {getEnforcing} = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name =>
    name === 'RNDocumentPicker' ? nativePicker : getEnforcing(name),
  );
const {saveFile} = require('../../src/services/fileSaver');

const FILE = {
  uri: 'file:///cache/downloads/1/habilitacao.zip',
  name: 'habilitacao.zip',
  mimeType: 'application/zip',
};
const TARGET = {uri: 'content://downloads/7'};

beforeEach(() => {
  Platform.OS = 'android';
  nativePicker.saveDocument.mockReset().mockResolvedValue(TARGET);
  nativePicker.writeDocuments
    .mockReset()
    .mockResolvedValue([{...TARGET, name: FILE.name, error: null}]);
});

test('Android asks for a destination, then writes to it', async () => {
  expect(await saveFile(FILE)).toBe(true);

  expect(nativePicker.saveDocument).toHaveBeenCalledWith(
    expect.objectContaining({
      sourceUris: [FILE.uri],
      fileName: 'habilitacao.zip',
      mimeType: 'application/zip',
    }),
  );
  expect(nativePicker.writeDocuments).toHaveBeenCalledWith(TARGET);
});

test('iOS exports a copy', async () => {
  Platform.OS = 'ios';

  expect(await saveFile(FILE)).toBe(true);

  expect(nativePicker.writeDocuments).toHaveBeenCalledWith(
    expect.objectContaining({sourceUris: [FILE.uri], copy: true}),
  );
});

test('cancelling resolves to false', async () => {
  nativePicker.saveDocument.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await saveFile(FILE)).toBe(false);
});

test('a failed write, which the library reports in its result, rejects', async () => {
  const error = 'No data was copied to the destination file';
  nativePicker.writeDocuments.mockResolvedValue([{...TARGET, error}]);

  await expect(saveFile(FILE)).rejects.toThrow(error);
});
