import type { Words } from '@receipt-splitting/words';
import { createContext, type VNode } from 'preact';
import { useContext, useEffect, useRef, useState } from 'preact/hooks';
import { useWords } from '../../hooks/useWords';
import type { LanguageLink } from '../../pageData';
import { switchLanguage } from '../../platform/language';
import { Icon } from './Icon';

export const LanguagesContext = createContext<{
  languages: LanguageLink[];
  setWords(words: Words): void;
}>(null!);

/** The last thing on the page. It needs the script, and comes after the first screen is painted. */
export function LanguagePicker(): VNode | null {
  const { say, language, locale } = useWords();
  const choices = useContext(LanguagesContext);
  const [painted, setPainted] = useState(false);
  const [arriving, setArriving] = useState<string>();
  const [failed, setFailed] = useState(false);
  const changes = useRef(Promise.resolve());
  useEffect(() => setPainted(true), []);
  if (!painted) return null;

  // Arrow keys choose each language that they pass. Taken in turn, the last one stays.
  function choose(code: string): void {
    setArriving(code);
    setFailed(false);
    changes.current = changes.current
      .then(() =>
        switchLanguage(
          choices.languages.find((one) => one.code === code)!,
          locale,
        ),
      )
      .then(choices.setWords, () => setFailed(true))
      .then(() => setArriving((latest) => (latest === code ? undefined : latest)));
  }

  return (
    <div class="mt-auto text-center text-small text-muted">
      <label class="inline-flex items-center gap-1">
        <Icon name="globe" />
        <select
          aria-label={say('guest.language.label')}
          value={arriving ?? language}
          onChange={(event) => choose(event.currentTarget.value)}
          class="min-h-11 bg-panel px-1 text-body"
        >
          {choices.languages.map(({ code, name }) => (
            <option key={code} value={code} lang={code}>
              {name}
            </option>
          ))}
        </select>
      </label>
      {failed && <p role="alert">{say('guest.language.failed')}</p>}
    </div>
  );
}
