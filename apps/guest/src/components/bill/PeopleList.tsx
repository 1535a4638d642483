import { paidText, personRows, type PersonRow } from '@receipt-splitting/client/table';
import type { BillView } from '@receipt-splitting/core';
import type { VNode } from 'preact';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useWords } from '../../hooks/useWords';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { memo } from '../common/memo';
import { PaidChip } from './PaidChip';

const HEADING_ID = 'people';
const ROWS_IN_VIEW = 8;

function goToPeople(): void {
  const heading = document.getElementById(HEADING_ID);
  heading?.scrollIntoView();
  heading?.focus({ preventScroll: true });
}

export function HeadCountButton({ count }: { count: number }): VNode {
  return (
    <button
      type="button"
      aria-label={useWords().say('table.headCount', { count })}
      onClick={goToPeople}
      class="pressable flex h-11 w-16 shrink-0 items-center justify-center gap-1.5 rounded-full bg-scrim/20 text-[14px] font-semibold outline-on-brand"
    >
      <Icon name="people" />
      {count}
    </button>
  );
}

const PersonLine = memo(function Line(person: PersonRow & Pick<Props, 'onOpen'>) {
  const words = useWords();
  return (
    <li class="person-line">
      <button
        type="button"
        aria-haspopup="dialog"
        onClick={() => person.onOpen(person.id)}
        class="flex w-full items-center gap-3 rounded-card p-3 text-left active:bg-ink/5"
      >
        <Avatar person={person} size="row" />
        <span class="flex flex-1 flex-wrap items-center gap-x-3">
          <span class="flex-1 basis-[5rem]">
            {person.isViewer ? words.say('table.you', { name: person.name }) : person.name}
            <span class="block text-caption text-muted">{person.note}</span>
          </span>
          <span class="flex flex-col items-end font-semibold text-accent">
            {person.amount}
            {person.standing === 'paid' && <PaidChip />}
          </span>
        </span>
        <Icon name="chevron" class="size-4 text-muted" />
      </button>
    </li>
  );
});

interface Props {
  bill: BillView;
  onOpen: (participantId: string) => void;
}

const People = memo(function List({ bill, onOpen }: Props) {
  const words = useWords();
  const people = personRows(bill, words);
  const settling = bill.status === 'locked' || people.some((person) => person.paidCents > 0);
  return (
    <section class="my-2">
      <div class="mb-3 flex flex-wrap items-baseline justify-between px-1">
        <h2 id={HEADING_ID} tabIndex={-1} class="scroll-mt-4 text-small font-semibold">
          {words.say('guest.bill.people')}
        </h2>
        {settling && <p class="text-caption text-muted">{paidText(bill, words)}</p>}
      </div>
      <ul class="divide-y divide-divider rounded-card border border-divider bg-card">
        {people.map((person) => (
          <PersonLine key={person.id} {...person} onOpen={onOpen} />
        ))}
      </ul>
    </section>
  );
});

/** One tap can move everyone's amount, and the list is mostly off the screen, so it follows after. */
export function PeopleList({ bill, onOpen }: Props): VNode | null {
  // Below a long list it is no part of the first screen, whose layout it would slow by a quarter.
  const isFarDown = !!bill.viewerId && bill.items.length > ROWS_IN_VIEW;
  const shown = useAfterPaint(bill, isFarDown ? null : bill);
  return shown && <People bill={shown} onOpen={onOpen} />;
}
