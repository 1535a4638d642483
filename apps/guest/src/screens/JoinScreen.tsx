import type { LiveBill } from '@receipt-splitting/client';
import { likelyEntryId, noticeOf, personRow, vacantEntries } from '@receipt-splitting/client/table';
import type { BillView } from '@receipt-splitting/core';
import type { VNode } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import { BillFrame } from '../components/bill/BillFrame';
import { OfflineBanner } from '../components/bill/OfflineBanner';
import { Avatar } from '../components/common/Avatar';
import { NameForm } from '../components/common/NameForm';
import { Note } from '../components/common/Note';
import { EntryQuestion } from '../components/join/EntryQuestion';
import { ReceiptPicture } from '../components/join/ReceiptPicture';
import { useAttempt } from '../hooks/useAttempt';
import { useWords } from '../hooks/useWords';

interface Props {
  bill: BillView;
  live: LiveBill;
  offline: boolean;
}

export function JoinScreen({ bill, live, offline }: Props): VNode {
  const words = useWords();
  const attempt = useAttempt(offline);
  /** The entry in question, and the typed name that raised it, if one did. */
  const [asking, setAsking] = useState<{ id: string; typed?: string } | null>(null);
  const stopAsking = useCallback(() => setAsking(null), []);
  const notice = noticeOf(bill, words);
  const vacant = vacantEntries(bill, words);
  const entry = asking && personRow(bill, asking.id, words);

  function joinAs(name: string | undefined): void {
    stopAsking();
    if (name) void attempt.make(() => live.join(name));
  }

  function submit(typed: string): void {
    const id = likelyEntryId(bill, typed);
    if (id) setAsking({ id, typed });
    else joinAs(typed);
  }

  return (
    <>
      <BillFrame bill={bill}>
        {offline && <OfflineBanner />}
        {notice ? (
          <Note role="alert" tone="warning">
            {notice}
          </Note>
        ) : (
          <ReceiptPicture />
        )}
        <div class="text-balance px-2 text-center">
          <h2 class="text-title font-semibold">{words.say('guest.join.headline')}</h2>
          <p class="mt-1 text-small text-muted">{words.say('guest.join.pitch')}</p>
        </div>
        <div class="mt-2 px-2">
          <NameForm
            autofocus={!notice && vacant.length === 0}
            submitLabel={words.say('guest.join.submit')}
            attempt={attempt}
            offline={offline}
            onSubmit={submit}
          />
        </div>
        {vacant.length > 0 ? (
          <section class="px-2">
            <p class="mb-2 text-center text-caption text-muted">{words.say('guest.join.added')}</p>
            <div class="flex flex-wrap justify-center gap-2">
              {vacant.map((person) => (
                <button
                  key={person.id}
                  type="button"
                  aria-haspopup="dialog"
                  onClick={() => setAsking({ id: person.id })}
                  class="pressable flex min-h-11 items-center gap-2 rounded-panel border border-field px-3 text-small font-semibold"
                >
                  <Avatar person={person} size="chip" />
                  {words.say('table.notice.areYou', { name: person.name })}
                </button>
              ))}
            </div>
          </section>
        ) : (
          <p class="text-center text-caption text-muted">{words.say('guest.join.noAccount')}</p>
        )}
      </BillFrame>
      {entry && (
        <EntryQuestion
          entry={entry}
          live={live}
          offline={offline}
          onNo={() => joinAs(asking.typed)}
          onClose={stopAsking}
        />
      )}
    </>
  );
}
