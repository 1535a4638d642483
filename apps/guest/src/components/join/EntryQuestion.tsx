import type { LiveBill } from '@receipt-splitting/client';
import type { PersonRow } from '@receipt-splitting/client/table';
import type { VNode } from 'preact';
import { useAttempt } from '../../hooks/useAttempt';
import { useWords } from '../../hooks/useWords';
import { Question } from '../common/Question';
import { Sheet } from '../common/Sheet';

interface Props {
  entry: PersonRow;
  live: LiveBill;
  offline: boolean;
  onNo: () => void;
  onClose: () => void;
}

/** "Are you Sam?". A slip here would give someone another person's items, so it is always asked. */
export function EntryQuestion({ entry, live, offline, onNo, onClose }: Props): VNode {
  const words = useWords();
  const { busy, error, make } = useAttempt(offline);
  const { id, name, amount } = entry;
  const title = words.say('table.notice.areYou', { name });
  return (
    <Sheet label={title} onClose={onClose}>
      <Question
        title={title}
        text={words.say('guest.join.addedEntry', { name, amount })}
        yes={{
          label: words.say('guest.join.yes', { name }),
          onPress: () => void make(() => live.join({ participantId: id })),
        }}
        no={{ label: words.say('guest.join.no'), onPress: onNo }}
        busy={busy}
        offline={offline}
        error={error}
      />
    </Sheet>
  );
}
