import App from '../../App';
import {openRoute} from '../../src/navigation/openRoute';
import {getDatabase, initializeDatabase} from '../../src/offline/database';
import {recordInstallation} from '../../src/offline/sessionPersistence';
import {openDatabase} from '../../src/services/database';
import {loadFonts} from '../../src/services/fonts';
import {DEV_API_URL} from '../apiUrl';
import {createDeviceStore} from '../fakes/deviceStore';
import {createFakeServices} from '../fakes/fakeServices';
import {CameraView} from './CameraView';
import {DatePicker} from './DatePicker';
import {createBrowserFiles} from './files';
import {PdfView} from './PdfView';

const DEVICE_STATE_KEY = 'preview.device';
const API_URL_KEY = 'preview.apiUrl';
const HAS_LAUNCHED_KEY = 'preview.hasLaunched';

// A reload simulates a restart of the app, so the device's state is persisted.
const device = createDeviceStore(
  JSON.parse(localStorage.getItem(DEVICE_STATE_KEY)),
);
device.subscribe(state => {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
});

/** Tokens that a test stores before the first launch must not count as those of an earlier installation. */
async function openPreviewDatabase() {
  const database = await openDatabase();
  if (!localStorage.getItem(HAS_LAUNCHED_KEY)) {
    await initializeDatabase(() => database);
    await recordInstallation();
    localStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  }
  return database;
}

const services = {
  ...createFakeServices(device),
  apiUrl: localStorage.getItem(API_URL_KEY) ?? DEV_API_URL,
  secureStorage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  openDatabase: openPreviewDatabase,
  loadFonts,
  hideSplash: async () => {},
  files: createBrowserFiles(device),
  CameraView,
  PdfView,
  DatePicker,
};

// End-to-end tests and the browser's console control the fakes through this.
/** Resolves after the statements that are already queued, since they run in order. */
async function waitForStorage() {
  await getDatabase().getFirstAsync('SELECT 1');
}

window.preview = {device, services, openRoute, waitForStorage};

export function Preview() {
  return <App services={services} />;
}
