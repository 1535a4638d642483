import { createItemRows, isTap, keepTap, restingState, routeOf, tapCommand, type LiveBill } from '@receipt-splitting/client';
import { reckon, type BillView } from '@receipt-splitting/core';
import { createWords, type Words } from '@receipt-splitting/words';
import { renderToString } from 'preact-render-to-string';
import { GuestPage } from './GuestPage';
import { WordsContext } from './hooks/useWords';
import icon from './icon.svg?inline';
import { languageFor } from './languages';
import type { EarlyTaps, PageData } from './pageData';
import { NoBillScreen } from './screens/NoBillScreen';

export { LANGUAGES } from './languages';

/** More than a finger can reach before the script arrives. Any other row's tap waits for it. */
const EARLY_ROWS = 24;

/** Markup has no handlers, so nothing calls it. */
const INERT = {} as LiveBill;

function earlyTapsOf(bill: BillView, words: Words): EarlyTaps {
  const rows = createItemRows()(bill, words.locale)
    .slice(0, EARLY_ROWS)
    .flatMap((row) => {
      const command = row.editable && !row.taken && tapCommand(row);
      return command && isTap(command) ? [[row.id, [keepTap(bill, command), ...routeOf(command)]]] : [];
    });
  return { shareCode: bill.shareCode, rows: Object.fromEntries(rows) };
}

interface Rendering {
  language: string;
  head: string;
  page: string;
  taps: EarlyTaps | object;
}

/** The server's entry: the page's first screen as HTML, which `main.tsx` takes over. */
export function renderPage({ bill: stored, problem, locale }: PageData): Rendering {
  const { code, catalogue, file } = languageFor(locale);
  const words = createWords(catalogue, locale, code);
  const bill = stored && { ...stored, ...reckon(stored) };
  return {
    language: code,
    head: renderToString(
      <>
        <title>{words.say('guest.title')}</title>
        <link rel="icon" href={icon} />
        <meta name="description" content={words.say('guest.description')} />
        <link rel="preload" as="fetch" crossorigin="anonymous" id="words" href={import.meta.env.BASE_URL + file.name} />
      </>,
    ),
    page: renderToString(
      <WordsContext.Provider value={words}>
        {problem ? (
          <NoBillScreen problem={problem} />
        ) : (
          <GuestPage state={restingState(bill)} live={INERT} locale={locale} />
        )}
      </WordsContext.Provider>,
    ),
    taps: bill ? earlyTapsOf(bill, words) : {},
  };
}
