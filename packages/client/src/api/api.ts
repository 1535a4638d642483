import type { BillMessage, BillSummary, BillView, User } from '@receipt-splitting/core';
import { createRequest, type ApiOptions } from './request';
import { routeOf, type BillCommand } from './routes';

export type Credentials =
  | { provider: 'local'; subject: string; displayName: string }
  | {
      provider: string;
      idToken: string;
      nonce?: string;
      authorizationCode?: string;
      displayName?: string;
    };

export interface BillPage {
  bills: BillSummary[];
  nextCursor: string | null;
}

/** The calls that a live bill makes. */
export interface BillApi {
  getBill(shareCode: string): Promise<BillView>;
  /** A signed-in user may leave the name out. */
  join(shareCode: string, displayName?: string): Promise<BillView>;
  send(shareCode: string, command: BillCommand): Promise<BillMessage>;
  socketUrl(shareCode: string): string;
}

export interface Api extends BillApi {
  signIn(credentials: Credentials): Promise<{ token: string; user: User }>;
  me(): Promise<User>;
  updateMe(fields: Partial<Pick<User, 'displayName' | 'defaultPayHandle'>>): Promise<User>;
  listBills(role: 'hosted' | 'joined', cursor?: string | null): Promise<BillPage>;
  createBill(bill: { id: string; title: string; currency: string }): Promise<BillView>;
}

const billPath = (shareCode: string): string => `/bills/${encodeURIComponent(shareCode)}`;

/** Only the calls on one bill, which is all that a guest needs. Each throws `ApiError`. */
export function createBillApi<Signal = undefined>(options: ApiOptions<Signal>): BillApi {
  const request = createRequest(options);
  return {
    getBill: (shareCode) => request('GET', billPath(shareCode)),
    join: (shareCode, displayName) =>
      request('PUT', `${billPath(shareCode)}/membership`, { displayName }),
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
    signIn: (credentials) => request('POST', '/sessions', credentials),
    me: () => request('GET', '/me'),
    updateMe: (fields) => request('PATCH', '/me', fields),
    listBills: (role, cursor) =>
      request('GET', `/bills?role=${role}${cursor ? `&cursor=${encodeURIComponent(cursor)}` : ''}`),
    createBill: (bill) => request('POST', '/bills', bill),
  };
}
