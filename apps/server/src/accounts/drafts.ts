import { randomUUID } from 'node:crypto';
import type { User } from '@receipt-splitting/core';
import type { Db } from '../db/tables';

/**
 * Nobody else has seen a draft, so it takes its host's present name and handle. A handle that was
 * set on the draft itself stays. Run it in the transaction that changed the account.
 */
export async function updateDrafts(trx: Db, before: User, after: User): Promise<void> {
  const drafts = trx
    .selectFrom('bills')
    .select('id')
    .where('host_user_id', '=', after.id)
    .where('status', '=', 'draft');
  const held = await drafts.orderBy('share_code').forUpdate().execute();
  if (held.length === 0) return;
  await trx
    .updateTable('bills')
    .set((eb) => ({
      version: eb('version', '+', 1),
      stamp: randomUUID(),
      pay_handle: eb
        .case()
        .when(eb.or([eb('pay_handle', 'is', null), eb('pay_handle', '=', before.defaultPayHandle)]))
        .then(after.defaultPayHandle)
        .else(eb.ref('pay_handle'))
        .end(),
    }))
    .where('id', 'in', drafts)
    .execute();
  await trx
    .updateTable('participants')
    .set({ display_name: after.displayName })
    .where('user_id', '=', after.id)
    .where('bill_id', 'in', drafts)
    .execute();
}
