export { createApi, createBillApi } from './api/api';
export type { Api, BillApi, BillPage } from './api/api';
export type { Credentials, Session } from './api/account';
export { ApiError } from './api/error';
export { isGatewayFailure } from './api/request';
export type { BillCommand } from './api/routes';
export { createGuestBill, createLiveBill } from './live/create';
export { restingState } from './live/liveBill';
export type * from './live/types';
export type { Timers } from './timers';
export { breakdownOf, type Breakdown, type BreakdownLine } from './view/breakdown';
export { createRowFilter, ITEM_FILTERS, offersFilters, type ItemFilter } from './view/filters';
export { createItemRows } from './view/itemRows';
export type { Chip, CountChoice, ItemRow, ItemRowsOf } from './view/itemRows';
export { lockPrompt, type LockPrompt } from './view/lockPrompt';
export {
  avatarColorIndex,
  headCount,
  initials,
  paidText,
  peopleOf,
  peopleRows,
  personRow,
} from './view/people';
export type { Person, PersonRow } from './view/people';
export { progressOf, totalCaveat, type Progress } from './view/progress';
export { summaryText } from './view/summary';
export { countCommand, shareCommand, sharedCommand, tapCommand } from './view/taps';
