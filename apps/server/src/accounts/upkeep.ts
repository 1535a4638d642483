import type { FastifyInstance } from 'fastify';
import type { Db } from '../db/tables';
import { revokeDeletedGrants } from './deletion';
import type { AppleSettings } from '../providerSettings';
import { idleSince } from './store';

const INTERVAL_MS = 10 * 60_000;

async function pruneExpired(db: Db): Promise<void> {
  const now = new Date().toISOString();
  for (const table of ['challenges', 'spent_tokens', 'sign_in_codes'] as const)
    await db.deleteFrom(table).where('expires_at', '<', now).execute();
  for (const table of ['sessions', 'deleted_sessions'] as const)
    await db.deleteFrom(table).where('used_at', '<', idleSince()).execute();
}

/**
 * Prunes what has expired and finishes revocations, at start and from then on.
 * The function that it returns starts a round now, without waiting for it.
 */
export function scheduleUpkeep(
  app: FastifyInstance,
  db: Db,
  apple: AppleSettings | undefined,
): () => void {
  let rounds = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  function startRound(): void {
    rounds = rounds
      .then(() => pruneExpired(db))
      .then(() => apple && revokeDeletedGrants(db, apple, app.log))
      .catch((err: unknown) => app.log.error({ err }, 'upkeep failed'));
  }

  app.addHook('onReady', async () => {
    startRound();
    timer = setInterval(startRound, INTERVAL_MS).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await rounds;
  });
  return startRound;
}
