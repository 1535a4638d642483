import {
  createWords,
  errorText as wordError,
  type Failure,
  type Words,
} from '@receipt-splitting/words';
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

// React Compiler keeps what `say` and `errorText` return. The tabs, which stay mounted through a change of
// language, must draw with hooks instead. Every other screen mounts afresh: see `InLanguage`.

function words(): Words {
  const { catalogue, shown } = useLanguage.getState();
  return createWords(catalogue, shown, shown);
}

/** A sentence in the app's language. Cheaper than i18next, which matters in the editor's rows. */
export const say: Words['say'] = (key, values) => words().say(key, values);

/** A refused call or reading, in the app's language. */
export const errorText = (failure: Failure): string => wordError(words(), failure);
