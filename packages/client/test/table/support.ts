import { createWords } from '@receipt-splitting/words';
import english from '@receipt-splitting/words/en';

export const words = createWords(english, 'en-US');
export const LOCK = { type: 'setStatus', status: 'locked' };
export const everyoneOn = (itemId) => ({
  type: 'setClaimers',
  itemId,
  participantIds: ['host', 'sam', 'kim'],
});
export const treat = (participantId) => ({ type: 'setTreated', participantId, treated: true });
export const pay = (participantId, paidCents) => ({
  type: 'setPaid',
  participantId,
  paid: true,
  paidCents,
});
export const link = (participantId, payerId) => ({ type: 'setPayer', participantId, payerId });
export const texts = (lines) => lines.map(({ label, detail, amount }) => [label, detail, amount]);
