import {
  errorCodes,
  isKnownType,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {sanitizeFileName, storeForUpload} from './fileStorage';

/** iOS filters by uniform type identifier and ignores MIME types. */
function convertToPickerTypes(mimeTypes) {
  if (Platform.OS !== 'ios') {
    return mimeTypes;
  }
  return mimeTypes
    .map(value => isKnownType({kind: 'mimeType', value}).UTType)
    .filter(Boolean);
}

async function showPicker(mimeTypes) {
  try {
    const [selection] = await pick({type: convertToPickerTypes(mimeTypes)});
    return selection;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export async function pickFile({mimeTypes}) {
  const selection = await showPicker(mimeTypes);
  if (!selection) {
    return null;
  }
  const name = selection.name ?? 'file';
  // Access to a content:// URI ends with the activity.
  const [copy] = await keepLocalCopy({
    files: [{uri: selection.uri, fileName: sanitizeFileName(name)}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }
  const temporaryPath = decodeURIComponent(
    copy.localUri.replace('file://', ''),
  );
  return storeForUpload(temporaryPath, {name, mimeType: selection.type});
}
