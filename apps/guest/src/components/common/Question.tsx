import type { VNode } from 'preact';
import { Note } from './Note';
import { PillButton } from './PillButton';

interface Answer {
  label: string;
  onPress: () => void;
}

interface Props {
  title: string;
  text: string | false;
  yes: Answer & { variant?: 'danger' };
  no: Answer;
  busy: boolean;
  offline: boolean;
  error: string | null;
}

/** What a sheet holds when it asks before something that cannot be taken back. */
export function Question({ title, text, yes, no, busy, offline, error }: Props): VNode {
  return (
    <div class="flex flex-col gap-3">
      <h2 class="pr-8 text-title font-semibold">{title}</h2>
      {text && <p class="mb-2 text-small text-muted">{text}</p>}
      {error && (
        <Note role="alert" tone="warning">
          {error}
        </Note>
      )}
      <PillButton {...yes} loading={busy} disabled={offline} />
      <PillButton {...no} variant="outline" disabled={busy} />
    </div>
  );
}
