import { say } from '@/i18n';
import type { Phrase } from './readContents';

export const phraseText = ({ sentence, values }: Phrase): string => say(sentence, values);
