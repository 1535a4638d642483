import { useEffect } from 'react';
import { reportError } from '@/config/reportError';
import { useLocale } from '@/hooks/useLocale';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { hasUnsavedEdits } from '@/store/unsavedEdits';

async function send(userId: string, locale: string): Promise<void> {
  if (!(await hasUnsavedEdits(userId))) return;
  // A chunk that cannot be fetched is asked for again when the connection returns.
  const later = await import('@/navigation/laterScreens').catch(() => null);
  await later?.sendWaitingDrafts(userId, locale);
}

/** Saves the drafts that were left without a connection: on starting, and whenever it returns. */
export function useWaitingDrafts(): void {
  const userId = useSession((state) => state.user?.id);
  const offline = useConnection((state) => state.offline);
  const locale = useLocale();
  useEffect(() => {
    if (userId && !offline) send(userId, locale).catch(reportError);
  }, [userId, offline, locale]);
}
