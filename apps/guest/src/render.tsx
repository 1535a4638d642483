import { keepTap, restingState, routeOf, type LiveBill } from '@receipt-splitting/client';
import { createItemRows } from '@receipt-splitting/client/table';
import { decideAsDiner, reckon, type BillView } from '@receipt-splitting/core';
import { createWords, errorText, type Words } from '@receipt-splitting/words';
import { renderToString } from 'preact-render-to-string';
import { GuestPage } from './GuestPage';
import { WordsContext } from './hooks/useWords';
import icon from './icon.svg?inline';
import { languageFor } from './languages';
import type { EarlyTaps, PageData } from './pageData';
import { MessageScreen } from './screens/MessageScreen';

export { LANGUAGES } from './languages';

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

/** The server's entry: the page's first screen as HTML, which `main.tsx` takes over. */
export function renderPage({ bill: stored, displaced, problem, locale }: PageData): Rendering {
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
        <link
          rel="preload"
          as="fetch"
          crossorigin="anonymous"
          id="words"
          href={import.meta.env.BASE_URL + file.name}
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
