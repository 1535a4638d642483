import type { LiveBill } from '@receipt-splitting/client';
import type { UnsplitView } from '@receipt-splitting/core';
import { createWords, type Words } from '@receipt-splitting/words';
import { hydrate, render, type VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { LanguagesContext } from './components/common/LanguagePicker';
import { GuestPage } from './GuestPage';
import { useLiveState } from './hooks/useLiveState';
import { WordsContext } from './hooks/useWords';
import type { LanguageLink, PageData, WordsFile } from './pageData';
import { isSignedIn } from './platform/account';
import { connect, followPageLifecycle, nextTask } from './platform/connection';
import { loadIdentity } from './platform/identity';
import { reloadUnlessJustDone } from './platform/reload';
import { loadTypeface } from './platform/typeface';
import './styles/page.css';

interface Props {
  live: LiveBill;
  displaced: boolean;
  storageBlocked: boolean;
  firstWords: Words;
  languages: LanguageLink[];
}

function LivePage({ live, displaced, storageBlocked, firstWords, languages }: Props): VNode {
  const [words, setWords] = useState(firstWords);
  const [choices] = useState({ languages, setWords });
  const state = useLiveState(live);
  const [unsure, setUnsure] = useState(displaced);
  useEffect(
    () => void (displaced && live.refresh().then(() => setUnsure(false))),
    [displaced, live],
  );
  useEffect(() => void (state.outdated && reloadUnlessJustDone()), [state.outdated]);
  return (
    <WordsContext.Provider value={words}>
      <LanguagesContext.Provider value={choices}>
        <GuestPage state={state} live={live} unsure={unsure} storageBlocked={storageBlocked} />
      </LanguagesContext.Provider>
    </WordsContext.Provider>
  );
}

async function takeOver(
  bill: UnsplitView,
  props: Omit<Props, 'live' | 'storageBlocked'>,
): Promise<void> {
  const page = document.getElementById('page')!;
  const identity = loadIdentity(bill.shareCode);
  // A browser that has lost its token is a new guest, whoever the server drew the page for.
  const stranger = identity.isNew && !!bill.viewerId;
  const live = connect(stranger ? { ...bill, viewerId: null } : bill, identity);
  // `early/taps.ts` hands over at this event, and presses the buttons that waited at the next.
  dispatchEvent(new Event('page-drawing'));
  if (stranger) page.replaceChildren();
  (stranger ? render : hydrate)(
    <LivePage live={live} storageBlocked={!identity.durable} {...props} />,
    page,
  );
  followPageLifecycle(live);
  await nextTask();
  dispatchEvent(new Event('page-ready'));
}

/** `early/main.ts` calls this, with the words of the page's language. */
export async function start({ catalogue, languages }: WordsFile): Promise<void> {
  void loadTypeface();
  const {
    bill,
    displaced = false,
    locale,
  } = JSON.parse(document.getElementById('data')!.textContent) as PageData;
  if (!bill) return;
  // Someone who is already a guest here stays that guest.
  if (!bill.viewerId && !displaced && (await isSignedIn()))
    return location.replace(`/bills/${bill.shareCode}`);
  const firstWords = createWords(catalogue, locale, document.documentElement.lang);
  await takeOver(bill, { displaced, firstWords, languages });
}
