import {useImperativeHandle} from 'react';
import {View} from 'react-native';

import {createDeviceStore} from '../../dev/fakes/deviceStore';
import {createFakeSaveDialog} from '../../dev/fakes/fakeSaveDialog';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {createTestDatabase} from './database';

export function buildLocalFile(overrides) {
  return {
    uri: 'file:///uploads/certidao.pdf',
    name: 'certidao.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1024,
    ...overrides,
  };
}

function CameraView({ref, ...props}) {
  useImperativeHandle(ref, () => ({
    takePhoto: async () =>
      buildLocalFile({
        uri: 'file:///uploads/photo.jpg',
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
      }),
  }));
  return <View testID="camera-view" {...props} />;
}

function PdfView(props) {
  return <View testID="pdf-view" {...props} />;
}

function DatePicker(props) {
  return props.open ? <View testID="date-picker" {...props} /> : null;
}

function createSecureStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  };
}

function createMockFiles(device) {
  return {
    pick: jest.fn(async () => buildLocalFile()),
    upload: jest.fn(async () => ({status: 201, body: '{}'})),
    download: jest.fn(async ({fileName}) => ({
      status: 200,
      file: buildLocalFile({name: fileName}),
    })),
    open: jest.fn(async () => {}),
    save: createFakeSaveDialog(device),
    delete: jest.fn(async () => {}),
    retainUploads: jest.fn(async () => {}),
    clearDownloads: jest.fn(async () => {}),
  };
}

/** Services for one simulated phone, with its store as `device`. */
export function createTestServices(deviceState) {
  const device = createDeviceStore(deviceState);
  const database = createTestDatabase();
  return {
    ...createFakeServices(device),
    device,
    apiUrl: 'http://127.0.0.1:9',
    secureStorage: createSecureStorage(),
    openDatabase: () => database,
    loadFonts: async () => {},
    hideSplash: async () => {},
    files: createMockFiles(device),
    CameraView,
    PdfView,
    DatePicker,
  };
}
