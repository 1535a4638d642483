import { keepTap, restingState, routeOf, type LiveBill } from '@receipt-splitting/client';
import { createItemRows } from '@receipt-splitting/client/table';
import { decideAsDiner, reckon, type BillView } from '@receipt-splitting/core';
import { createWords, errorText, type Words } from '@receipt-splitting/words';
import { bestLanguage } from '@receipt-splitting/words/languages';
import { renderToString } from 'preact-render-to-string';
import { GuestPage } from './GuestPage';
import { WordsContext } from './hooks/useWords';
import icon from './icon.svg?inline';
import { WORDS_FILES } from './languages';
import type { EarlyTaps, PageData } from './pageData';
import { MessageScreen } from './screens/MessageScreen';

export { WORDS_FILES } from './languages';

/** More than a finger can reach before the script arrives. Any other row's tap waits for it. */
const EARLY_ROWS = 24;

/** Markup has no handlers, so nothing calls it. */
const INERT = {} as LiveBill;

function earlyTapsOf(bill: BillView, words: Words): EarlyTaps {
  const actor = { participantId: bill.viewerId, signedIn: false };
  const rows = createItemRows()(bill, words)
    .slice(0, EARLY_ROWS)
    .flatMap(({ id, tap }) =>
      tap && decideAsDiner(bill, actor, tap).ok
        ? [[id, [keepTap(bill, tap), ...routeOf(tap)]]]
        : [],
    );
  return { shareCode: bill.shareCode, rows: Object.fromEntries(rows) };
}

interface Rendering {
  language: string;
  head: string;
  page: string;
  noScript: string;
  taps: EarlyTaps | object;
}

/**
 * The server's entry: the page's first screen as HTML, which `main.tsx` takes over.
 * `wanted` holds the reader's language tags, the best first.
 */
export function renderPage(
  { bill: stored, displaced, problem, locale }: PageData,
  wanted: string[],
): Rendering {
  const language = bestLanguage(wanted);
  const { path, file } = WORDS_FILES.find(({ code }) => code === language)!;
  const words = createWords(file.catalogue, locale, language);
  const bill = stored && { ...stored, ...reckon(stored) };
  return {
    language,
    head: renderToString(
      <>
        <title>{words.say('guest.title')}</title>
        <link rel="icon" href={icon} />
        <meta name="description" content={words.say('guest.description')} />
        <link
          rel="preload"
          as="fetch"
          crossorigin="anonymous"
          id="words"
          href={import.meta.env.BASE_URL + path}
        />
      </>,
    ),
    page: renderToString(
      <WordsContext.Provider value={words}>
        {problem ? (
          <MessageScreen
            icon="warning"
            title={words.say('guest.message.problem')}
            text={errorText(words, problem)}
          />
        ) : (
          <GuestPage state={restingState(bill)} live={INERT} unsure={displaced} />
        )}
      </WordsContext.Provider>,
    ),
    noScript: renderToString(<>{words.say('guest.noScript')}</>),
    taps: bill ? earlyTapsOf(bill, words) : {},
  };
}
