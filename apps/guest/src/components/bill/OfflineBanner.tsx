import type { VNode } from 'preact';
import { useWords } from '../../hooks/useWords';
import { Note } from '../common/Note';

export function OfflineBanner(): VNode {
  return (
    <Note role="alert" tone="warning">
      {useWords().say('guest.offline')}
    </Note>
  );
}
