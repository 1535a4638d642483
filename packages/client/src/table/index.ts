// The view model: what each screen shows and what each tap does. Front ends only draw it.
export { allows, payerAction } from './actions';
export { rowAlerts, type RowAlert } from './alerts';
export { breakdownOf, type AmountLine, type Breakdown } from './breakdown';
export { collectionOf, reminderText, settleCommand, summaryText } from './collecting';
export { effectsOf } from './effects';
export { createRowFilter, filtersFor, type ItemFilter } from './filters';
export { likelyEntryId, noticeOf, vacantEntries } from './identity';
export type { Chip, Choice, ItemRow, Stepper } from './itemRow';
export { createItemRows } from './itemRows';
export { lockPrompt, type LockPrompt } from './lockPrompt';
export { moneyOf } from './money';
export { paymentOf, type Payment } from './payment';
export { headCount, hostOf, initials, peopleOf, type Person } from './people';
export { paidText, personRow, personRows, type PersonRow } from './personRows';
export { leftCentsOf, progressOf, type Progress } from './progress';
export { awaitsTip, switchesOf, totalFor, type Total } from './total';
