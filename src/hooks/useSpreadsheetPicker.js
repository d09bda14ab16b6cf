import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../services/ServicesContext';
import {showToast} from '../stores/toastStore';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
// Android's file providers disagree on the type of a CSV file.
const MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'text/comma-separated-values',
  'text/csv',
  'text/plain',
];

/** `file` is null until `pickFile` has returned an XLSX, XLS or CSV file. */
export function useSpreadsheetPicker() {
  const {t} = useTranslation('spreadsheet');
  const {files} = useServices();
  const [file, setFile] = useState(null);

  // The picker returns a copy, which stays on the device until it is deleted.
  useEffect(() => (file ? () => files.delete(file) : undefined), [file, files]);

  async function pickFile() {
    try {
      const pickedFile = await files.pick({mimeTypes: MIME_TYPES});
      if (pickedFile?.sizeBytes > MAX_FILE_BYTES) {
        showToast({message: t('tooLarge')});
        await files.delete(pickedFile);
      } else if (pickedFile) {
        setFile(pickedFile);
      }
    } catch {
      showToast({message: t('pickFailed')});
    }
  }

  return {file, pickFile};
}
