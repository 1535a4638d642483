import { createWords, errorText as wordError, type Failure } from '@receipt-splitting/words';
import en from '@receipt-splitting/words/en';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { useLanguage } from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// React Compiler keeps what the two below return. The tabs, which stay mounted through a change of
// language, must draw with hooks instead. Every other screen mounts afresh: see `InLanguage`.

/** For the rows of the editor, where mounting `useTranslation` costs a tenth of each. */
export const editorText = i18next.getFixedT(null, 'editor');

/** A refused call or reading, in the app's language. */
export function errorText(failure: Failure): string {
  const { catalogue, shown } = useLanguage.getState();
  return wordError(createWords(catalogue, shown, shown), failure);
}
