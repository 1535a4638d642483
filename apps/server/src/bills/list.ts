import type { BillSummary } from '@receipt-splitting/core';
import { z } from 'zod';
import type { Db } from '../db/tables';
import { readSnapshot } from './read';
import { amountsFor, summarise } from './summary';

/** The last row's creation time and share code. */
const CURSOR = /^(\d{4}-\d\d-\d\dT[\d:.]{12}Z) (\w{10})$/;

export const listQuerySchema = z.object({
  role: z.enum(['hosted', 'joined']).default('hosted'),
  limit: z.coerce.number().int().min(1).max(100).default(30),
  cursor: z
    .string()
    .transform((text, context) => {
      const [, createdAt, shareCode] = CURSOR.exec(Buffer.from(text, 'base64url').toString()) ?? [];
      if (createdAt && shareCode) return { createdAt, shareCode };
      context.addIssue('Use the nextCursor of the previous page');
      return z.NEVER;
    })
    .optional(),
});

export interface BillPage {
  bills: BillSummary[];
  nextCursor: string | null;
}

/** Summarises a bill that has not been written since a migration emptied its summary. */
async function restoreSummary(db: Db, shareCode: string): Promise<string | undefined> {
  const bill = (await readSnapshot(db, shareCode))?.bill;
  if (!bill) return undefined;
  const summary = summarise(bill);
  await db
    .updateTable('bills')
    .set({ summary })
    .where('id', '=', bill.id)
    .where('summary', 'is', null)
    .execute()
    // A full disk need not stop a list: the next one works the summary out again.
    .catch(() => {});
  return summary;
}

/** One page of a user's bills, newest first, from the summary that every write stores. */
export async function listBills(
  db: Db,
  userId: string,
  { role, limit, cursor }: z.output<typeof listQuerySchema>,
): Promise<BillPage> {
  const entries = db.selectFrom('participants').where('user_id', '=', userId);
  let query = db
    .selectFrom('bills')
    .select(['id', 'share_code as shareCode', 'title', 'currency', 'status'])
    .select(['created_at as createdAt', 'summary'])
    .orderBy('created_at', 'desc')
    .orderBy('share_code', 'desc')
    .limit(limit + 1);
  const joined = entries.select('bill_id').where('is_host', '=', 0);
  query =
    role === 'hosted' ? query.where('host_user_id', '=', userId) : query.where('id', 'in', joined);
  if (cursor) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('created_at', 'share_code'), '<', tuple(cursor.createdAt, cursor.shareCode)),
    );
  }

  const rows = await query.execute();
  const page = rows.slice(0, limit);
  if (page.length === 0) return { bills: [], nextCursor: null };
  const ids = page.map(({ id }) => id);
  const own = await entries.select(['bill_id', 'id']).where('bill_id', 'in', ids).execute();
  const bills: BillSummary[] = [];
  for (const { id, summary: stored, ...heading } of page) {
    const summary = stored ?? (await restoreSummary(db, heading.shareCode));
    const entry = own.find((one) => one.bill_id === id);
    if (summary && entry) bills.push({ ...heading, ...amountsFor(summary, entry.id) });
  }
  const last = rows.length > limit ? page.at(-1) : undefined;
  const nextCursor =
    last && Buffer.from(`${last.createdAt} ${last.shareCode}`).toString('base64url');
  return { bills, nextCursor: nextCursor ?? null };
}
