import type { VNode } from 'preact';
import { Note } from '../common/Note';

export function OfflineBanner({ offline }: { offline: boolean }): VNode | null {
  if (!offline) return null;
  return (
    <div role="alert" class="rounded-card border border-warning/40">
      <Note tone="warning">You’re offline. Claiming is paused until the connection returns.</Note>
    </div>
  );
}
