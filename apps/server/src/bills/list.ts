import type { BillSummary } from '@receipt-splitting/core';
import { z } from 'zod';
import type { Db } from '../db/tables';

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

/** One page of a user's bills, newest first, from the summary that every write stores. */
export async function listBills(
  db: Db,
  userId: string,
  { role, limit, cursor }: z.output<typeof listQuerySchema>,
): Promise<BillPage> {
  let query = db
    .selectFrom('bills')
    .select([
      'share_code as shareCode',
      'title',
      'currency',
      'status',
      'created_at as createdAt',
      'total_cents as totalCents',
      'paid_count as paidCount',
      'payer_count as payerCount',
    ])
    .orderBy('created_at', 'desc')
    .orderBy('share_code', 'desc')
    .limit(limit + 1);
  const joined = db
    .selectFrom('participants')
    .select('bill_id')
    .where('user_id', '=', userId)
    .where('is_host', '=', 0);
  query =
    role === 'hosted' ? query.where('host_user_id', '=', userId) : query.where('id', 'in', joined);
  if (cursor) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('created_at', 'share_code'), '<', tuple(cursor.createdAt, cursor.shareCode)),
    );
  }

  const rows = await query.execute();
  const bills = rows.slice(0, limit).map((row) => ({ ...row, totalCents: Number(row.totalCents) }));
  const last = rows.length > limit ? bills.at(-1) : undefined;
  const nextCursor =
    last && Buffer.from(`${last.createdAt} ${last.shareCode}`).toString('base64url');
  return { bills, nextCursor: nextCursor ?? null };
}
