import { randomUUID } from 'node:crypto';
import type { BillView, Contents, Item } from '@receipt-splitting/core';

export interface SeedOptions extends Partial<Omit<Contents, 'items'>> {
  title?: string;
  currency?: string;
  payHandle?: string;
  /** The host's name, which is also their stand-in subject. */
  subject?: string;
  items: { name: string; priceCents: number; quantity?: number }[];
}

export interface SeededBill {
  shareCode: string;
  url: string;
  hostToken: string;
  subject: string;
  hostId: string;
  items: Item[];
  /** Calls the bill's API as its host, and throws on a refusal. */
  call<Answer>(method: string, path: string, body?: unknown): Promise<Answer>;
  read(): Promise<BillView>;
}

export async function request<Answer>(
  method: string,
  url: string,
  body?: unknown,
  token?: string,
): Promise<Answer> {
  const response = await fetch(url, {
    method,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url}: ${response.status} ${text}`);
  return JSON.parse(text || 'null') as Answer;
}

/** Makes an open bill through the API, as the app would. */
export async function seedBill(serverUrl: string, options: SeedOptions): Promise<SeededBill> {
  const {
    title = 'Dinner',
    currency = 'USD',
    subject = 'Maya',
    payHandle,
    items,
    ...charges
  } = options;
  const api = `${serverUrl}/api`;
  const { token } = await request<{ token: string }>('POST', `${api}/sessions`, {
    provider: 'local',
    subject,
    displayName: subject,
  });
  const { shareCode } = await request<BillView>(
    'POST',
    `${api}/bills`,
    { id: randomUUID(), title, currency },
    token,
  );
  const call: SeededBill['call'] = (method, path, body) =>
    request(method, `${api}/bills/${shareCode}${path}`, body, token);
  const read = (): Promise<BillView> => call('GET', '');

  await call('PUT', '/contents', {
    taxCents: 0,
    tipCents: 0,
    tipMode: 'proportional',
    ...charges,
    items: items.map((item) => ({ id: randomUUID(), quantity: 1, ...item })),
  });
  if (payHandle) await call('PATCH', '', { payHandle });
  await call('PUT', '/status', { status: 'open' });
  const bill = await read();
  return {
    shareCode,
    url: `${serverUrl}/b/${shareCode}`,
    hostToken: token,
    subject,
    hostId: bill.viewerId!,
    items: bill.items,
    call,
    read,
  };
}
