import type { LiveBill } from '@receipt-splitting/client';
import type { BillView } from '@receipt-splitting/core';
import type { VNode } from 'preact';
import { useAttempt } from '../../hooks/useAttempt';
import { useWords } from '../../hooks/useWords';
import { NameForm } from '../common/NameForm';
import { Question } from '../common/Question';

interface Props {
  bill: BillView;
  participantId: string;
  live: LiveBill;
  offline: boolean;
  onDone: () => void;
}

export function RenameForm({ bill, participantId, live, offline, onDone }: Props): VNode {
  const words = useWords();
  const attempt = useAttempt(offline);
  async function rename(displayName: string): Promise<void> {
    if (await attempt.make(() => live.run({ type: 'rename', participantId, displayName })))
      onDone();
  }
  return (
    <>
      <h2 class="mb-4 pr-8 text-title font-semibold">{words.say('breakdown.rename')}</h2>
      <NameForm
        initial={bill.participants.find(({ id }) => id === participantId)?.displayName}
        autofocus
        submitLabel={words.say('guest.breakdown.saveName')}
        attempt={attempt}
        offline={offline}
        onSubmit={(name) => void rename(name)}
      />
    </>
  );
}

/** Once the entry has gone, the sheet goes with it. */
export function LeaveQuestion({ bill, participantId, live, offline, onDone }: Props): VNode {
  const words = useWords();
  const { busy, error, make } = useAttempt(offline);
  const hasClaim = bill.claims.some((claim) => claim.participantId === participantId);
  const leave = (): void => void make(() => live.run({ type: 'removePerson', participantId }));
  return (
    <Question
      title={words.say('guest.leave.question')}
      text={hasClaim && words.say('guest.leave.withClaims')}
      yes={{ label: words.say('guest.leave.confirm'), variant: 'danger', onPress: leave }}
      no={{ label: words.say('guest.leave.stay'), onPress: onDone }}
      busy={busy}
      offline={offline}
      error={error}
    />
  );
}
