import BootSplash from 'react-native-bootsplash';

import {createBillingService} from './billing';
import {CameraView} from './CameraView';
import {openDatabase} from './database';
import {DatePicker} from './DatePicker';
import {files} from './files';
import {loadFonts} from './fonts';
import {createNetworkService} from './network';
import {PdfView} from './PdfView';
import {permissions} from './permissions';
import {createPushService} from './push';
import {secureStorage} from './secureStorage';
import {share} from './share';

/**
 * Only the phone entry points import this module: most of its libraries fail at
 * import time without their native code.
 *
 * @returns {import('./ServicesContext').Services}
 */
export function createNativeServices({apiUrl}) {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    secureStorage,
    openDatabase,
    network: createNetworkService(),
    loadFonts,
    hideSplash: () => BootSplash.hide({fade: true}),
    push: createPushService(),
    billing: createBillingService(),
    files,
    share,
    permissions,
    CameraView,
    PdfView,
    DatePicker,
  };
}
