import i18next from 'i18next';
import type { Phrase } from './readContents';

export function phraseText({ sentence, values }: Phrase): string {
  return i18next.t(sentence.replace('.', ':'), { defaultValue: sentence, ...values });
}
