import type { BillMessage, BillSummary, BillView } from '@receipt-splitting/core';
import { accountCalls, type AccountApi } from './account';
import { createRequest, type ApiOptions } from './request';
import { routeOf, type BillCommand } from './routes';

export interface BillPage {
  bills: BillSummary[];
  nextCursor: string | null;
}

/** A name, or an entry that the host added. A signed-in user needs neither. */
export type Joiner = string | { participantId: string };

/** The calls that a live bill makes. */
export interface BillApi {
  getBill(shareCode: string): Promise<BillView>;
  join(shareCode: string, joiner?: Joiner): Promise<BillView>;
  send(shareCode: string, command: BillCommand): Promise<BillMessage>;
  socketUrl(shareCode: string): string;
}

export interface Api extends BillApi, AccountApi {
  listBills(role: 'hosted' | 'joined', cursor?: string | null): Promise<BillPage>;
  createBill(bill: { id: string; title: string; currency: string }): Promise<BillView>;
}

const billPath = (shareCode: string): string => `/bills/${encodeURIComponent(shareCode)}`;

/** Only the calls on one bill, which is all that a guest needs. Each throws `ApiError`. */
export function createBillApi<Signal = undefined>(options: ApiOptions<Signal>): BillApi {
  const request = createRequest(options);
  return {
    getBill: (shareCode) => request('GET', billPath(shareCode)),
    join: (shareCode, joiner) =>
      request(
        'PUT',
        `${billPath(shareCode)}/membership`,
        typeof joiner === 'object' ? joiner : { displayName: joiner },
      ),
    send(shareCode, command) {
      const [method, path, body] = routeOf(command);
      return request(method, billPath(shareCode) + path, body);
    },
    socketUrl: (shareCode) =>
      `${options.baseUrl.replace(/^http/, 'ws')}/api${billPath(shareCode)}/live`,
  };
}

/** Every call of the API. Each throws `ApiError`. */
export function createApi<Signal = undefined>(options: ApiOptions<Signal>): Api {
  const request = createRequest(options);
  return {
    ...createBillApi(options),
    ...accountCalls(request),
    listBills: (role, cursor) =>
      request('GET', `/bills?role=${role}${cursor ? `&cursor=${encodeURIComponent(cursor)}` : ''}`),
    createBill: (bill) => request('POST', '/bills', bill),
  };
}
