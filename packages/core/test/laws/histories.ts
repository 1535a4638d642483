// Random evenings: any command by anyone, and account deletions, from a draft onwards.
import fc from 'fast-check';
import { LIMITS, applyEvents, decide, withdrawal } from '../../src';
import { after, as, contents, draft, NOW, UNLOCK } from '../table';

/** `LAWS_SEED=7 LAWS_RUNS=5000` tries other evenings, and more of them. */
const RUNS = {
  seed: Number(process.env.LAWS_SEED ?? 1),
  numRuns: Number(process.env.LAWS_RUNS ?? 100),
};

const ITEM_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const often = (weight, arbitrary) => ({ weight, arbitrary });
// fast-check leans to small values, which would leave most people and items untouched.
const upTo = (max) => fc.noBias(fc.nat(max));
const seat = upTo(59);
const mostly = upTo(3).map((n) => n > 0);
const cents = fc.oneof(
  often(6, upTo(9999)),
  often(1, fc.constant(0)),
  often(1, upTo(7)),
  often(1, fc.nat(LIMITS.amountCents)),
);
const count = fc.oneof(
  often(9, fc.constantFrom(1, 1, 1, 2, 2, 3, 4, 7)),
  often(1, fc.integer({ min: 1, max: LIMITS.quantity })),
);
const percent = fc.oneof(fc.constantFrom(0, 0, 100), upTo(100));

const anyContents = fc
  .record({
    lines: fc.uniqueArray(fc.tuple(fc.constantFrom(...ITEM_IDS), count, cents), {
      minLength: 1,
      selector: ([id]) => id,
    }),
    free: upTo(14).map((n) => n === 14),
    extras: fc.option(
      fc.array(
        fc.tuple(
          fc.constantFrom('discount', 'discount', 'tax', 'service'),
          fc.subarray(ITEM_IDS, { minLength: 1 }),
          percent,
          cents,
        ),
        { maxLength: 4 },
      ),
    ),
    discount: percent,
    taxCents: cents,
    tipCents: cents,
    serviceCents: cents,
    tipMode: fc.constantFrom('even', 'proportional'),
    tipPercent: fc.constantFrom(null, null, 12.5, 20),
  })
  .map(({ lines, free, extras, discount, ...charges }) => {
    const items = lines.map(([id, quantity, price]) => ({
      id,
      name: id,
      quantity,
      priceCents: free ? 0 : price,
    }));
    const part = (list, of) =>
      Math.floor((list.reduce((all, item) => all + item.priceCents, 0) * of) / 100);
    const adjustments = extras?.flatMap(([kind, ids, off, charge], n) => {
      const own = items.filter(({ id }) => ids.includes(id));
      const amount = kind === 'discount' ? part(own, off) : charge;
      const itemIds = own.map(({ id }) => id);
      return own.length > 0 ? { id: `x${n}`, kind, cents: amount, itemIds } : [];
    });
    const hasDiscounts = adjustments?.some(({ kind }) => kind === 'discount');
    const discountCents = part(items, hasDiscounts ? discount % 10 : discount);
    return contents(items, { ...charges, adjustments, discountCents });
  });

/** `build` takes the bill, with `person(n)`, `item(n)` and the step's own person, then values. */
const commands = (weight, type, values, build) =>
  often(
    weight,
    fc.tuple(...values).map((drawn) => (at) => ({ type, ...build(at, ...drawn) })),
  );

const anyCommand = fc.oneof(
  commands(
    24,
    'claim',
    [seat, fc.oneof(fc.constantFrom(undefined, null), count), mostly, mostly],
    ({ item, participantId }, n, portions, share, regardless) => ({
      itemId: item(n),
      participantId,
      portions,
      share,
      ifLeft: !regardless,
    }),
  ),
  commands(4, 'unclaim', [seat], ({ item, participantId }, n) => ({
    itemId: item(n),
    participantId,
  })),
  commands(3, 'setShared', [seat, fc.boolean()], ({ item }, n, shared) => ({
    itemId: item(n),
    shared,
  })),
  commands(3, 'setClaimers', [seat, fc.array(seat)], ({ item, person }, n, seats) => ({
    itemId: item(n),
    participantIds: seats.map(person),
  })),
  commands(2, 'join', [], ({ newId }) => ({ id: newId, displayName: 'Sam' })),
  commands(3, 'addPerson', [], ({ newId }) => ({ id: newId, displayName: 'Pat' })),
  commands(1, 'takeOver', [], ({ participantId }) => ({ participantId })),
  commands(1, 'rename', [], ({ participantId }) => ({ participantId, displayName: 'Jo' })),
  commands(3, 'removePerson', [fc.option(seat, { freq: 2 })], (at, heir) => ({
    participantId: at.participantId,
    moveClaimsTo: heir === null ? undefined : at.person(heir),
  })),
  commands(
    6,
    'setPaid',
    [mostly, fc.oneof(fc.constant(undefined), cents)],
    ({ participantId }, paid, paidCents) => ({ participantId, paid, paidCents }),
  ),
  commands(7, 'setPayer', [fc.option(upTo(2))], ({ participantId, person }, n) => ({
    participantId,
    payerId: n === null ? null : person(n),
  })),
  commands(4, 'setTreated', [mostly], ({ participantId }, treated) => ({ participantId, treated })),
  commands(8, 'setStatus', [mostly, fc.boolean(), mostly], (at, open, splitUnclaimed, fresh) => ({
    status: open ? 'open' : 'locked',
    splitUnclaimed,
    version: fresh ? undefined : at.bill.version - 1,
  })),
  commands(3, 'setContents', [anyContents], (_, command) => command),
  commands(1, 'setDetails', [mostly], (_, open) => ({ joiningClosed: !open, payHandle: '@maya' })),
  commands(2, 'deleteAccount', [], ({ participantId }) => ({ participantId })),
);

const anyStep = fc.record({
  build: anyCommand,
  about: seat,
  by: fc.oneof(
    often(5, fc.constant('host')),
    often(2, fc.constant('self')),
    often(2, seat),
    often(1, fc.constantFrom('stranger', 'member')),
  ),
});

/** Decides a command, or an account's deletion, and gives the bill after it. */
export function run(bill, actor, command) {
  const decision =
    command.type === 'deleteAccount'
      ? { ok: true, events: withdrawal(bill, command.participantId) }
      : decide(bill, actor, command, NOW);
  return { decision, bill: decision.ok ? applyEvents(bill, decision.events) : bill };
}

function play([first, guests, steps]) {
  const added = Array.from({ length: guests }, (_, n) => ({
    type: 'addPerson',
    id: `g${n}`,
    displayName: 'Sam',
  }));
  let bill = run(draft, as('host'), first).bill;
  if (bill.items.length === 0) return [];
  bill = after(bill, UNLOCK, ...added);

  return steps.flatMap(({ build, about, by }, turn) => {
    const before = bill;
    const entry = (n) => before.participants[n % before.participants.length];
    const person = (n) => entry(n).id;
    const item = (n) => before.items[n % before.items.length].id;
    const command = build({ bill, person, item, participantId: person(about), newId: `p${turn}` });
    const own = by === 'host' ? entry(0) : entry(by === 'self' ? about : Number(by) || 0);
    const isOutsider = by === 'stranger' || by === 'member' || own.withdrawn;
    const actor =
      isOutsider || command.type === 'join'
        ? { participantId: null, signedIn: by === 'member' }
        : as(own.id);
    // A host's account takes the bill with it, and an account is deleted once.
    const { isHost, withdrawn } = entry(about);
    if (command.type === 'deleteAccount' && (isHost || withdrawn)) return [];
    const outcome = run(before, actor, command);
    bill = outcome.bill;
    return { before, actor, command, ...outcome };
  });
}

const anyEvening = fc
  .tuple(anyContents, upTo(6), fc.array(anyStep, { maxLength: 70, size: 'max' }))
  .map(play);

/** Calls `check` with `{before, actor, command, decision, bill}` for each step of many evenings. */
export function forEachStep(check) {
  fc.assert(
    fc.property(anyEvening, (steps) => steps.forEach((step) => check(step))),
    {
      ...RUNS,
      reporter({ failed, counterexample, errorInstance }) {
        if (!failed) return;
        const told = counterexample[0].map(({ actor, command }) => [actor.participantId, command]);
        const opening = JSON.stringify(counterexample[0][0].before);
        const story = [opening, ...told.map((step) => JSON.stringify(step))].join('\n');
        throw new Error(`Seed ${RUNS.seed}:\n${story}`, { cause: errorInstance });
      },
    },
  );
}

/** Calls `check` with each bill that those evenings pass through. */
export function forEachBill(check) {
  forEachStep(({ before, bill }) => bill !== before && check(bill));
}
