import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as english from './en';
import * as portuguese from './pt-BR';

const DEFAULT_LANGUAGE = 'pt-BR';
export const LANGUAGE_NAMES = {'pt-BR': 'Português (Brasil)', en: 'English'};
export const NAMESPACES = Object.keys(portuguese);

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {'pt-BR': {...portuguese}, en: {...english}},
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  interpolation: {escapeValue: false},
});

export default i18n;
