import i18n from '../locales';
import {logStorageError} from './database';
import {readPreference, writePreference} from './preferences';

const LANGUAGE_KEY = 'language';

/** Changes the language and stores it on the device, where it outlives the session. */
export function setLanguage(language) {
  i18n.changeLanguage(language);
  writePreference(LANGUAGE_KEY, language).catch(logStorageError);
}

export async function restoreLanguage() {
  const language = await readPreference(LANGUAGE_KEY);
  if (language) {
    await i18n.changeLanguage(language);
  }
}
