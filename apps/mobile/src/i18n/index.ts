import { createWords, errorText as wordError, type Failure } from '@receipt-splitting/words';
import en from '@receipt-splitting/words/en';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// For the parts that a list repeats, where mounting `useTranslation` costs a tenth of each row.
// The language is set once, above, so they have no change to follow.
export const billText = i18next.getFixedT(null, 'bill');
export const editorText = i18next.getFixedT(null, 'editor');

/** A refused call or reading, in the app's language. */
export function errorText(failure: Failure): string {
  return wordError(createWords(en, 'en'), failure);
}
