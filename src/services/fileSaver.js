import {errorCodes, saveDocuments} from '@react-native-documents/picker';

/** Resolves to false if the user cancels the system's save dialog. */
export async function saveFile({uri, name, mimeType}) {
  try {
    // Without `copy`, iOS moves the file, which a viewer may still show.
    const [{error}] = await saveDocuments({
      sourceUris: [uri],
      fileName: name,
      mimeType,
      copy: true,
    });
    if (error) {
      throw new Error(`Could not save ${name}: ${error}`);
    }
    return true;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return false;
    }
    throw error;
  }
}
