import type { KeptTap } from '@receipt-splitting/client';
import type { EarlyTaps } from '../pageData';
import { outboxOf } from '../platform/outbox';
import { KEYS, read } from '../platform/storage';

const sent: KeptTap[] = [];

/**
 * Makes the call that the server prepared for a row, and leaves the tap in the outbox. The live
 * bill takes it up from there like any unanswered tap, so the answer needs no reading here.
 */
function send(itemId: string): boolean {
  const prepared = document.getElementById('taps')?.textContent;
  const { shareCode = '', rows } = JSON.parse(prepared || '{}') as Partial<EarlyTaps>;
  const row = rows?.[itemId];
  const token = read(KEYS.token(shareCode));
  // The page was drawn without the taps that an earlier visit left, so those must show first.
  if (!row || !token || (!sent.length && read(KEYS.taps(shareCode)))) return false;

  const [tap, method, path, body] = row;
  fetch(`/api/bills/${shareCode}${path}`, {
    method,
    headers: { 'X-Guest-Token': token, ...(body && { 'Content-Type': 'application/json' }) },
    body: body && JSON.stringify(body),
  }).catch(() => {});
  sent.push({ ...tap, at: Date.now() });
  outboxOf(shareCode).save(sent);
  return true;
}

/** Until the page is ready, a row's tap is sent at once, and any other button waits its turn. */
export function takeEarlyTaps(): void {
  /** With the tick that each was meant to change. */
  const held = new Map<HTMLElement, string | null>();
  const tickOf = (button: HTMLElement): string | null => button.getAttribute('aria-checked');

  function take(event: MouseEvent): void {
    const button = (event.target as Element).closest<HTMLElement>('button, [data-opens]');
    if (!button) return;
    event.preventDefault();
    event.stopPropagation();
    // As on a row whose call is slow, a second tap does nothing.
    if ('waiting' in button.dataset || button.getAttribute('aria-disabled') === 'true') return;
    button.dataset.waiting = '';
    if (!send(button.dataset.item ?? '')) held.set(button, tickOf(button));
  }

  addEventListener('click', take, true);
  addEventListener('page-drawing', () => {
    removeEventListener('click', take, true);
    for (const button of document.querySelectorAll<HTMLElement>('[data-waiting]')) {
      delete button.dataset.waiting;
    }
  });
  addEventListener('page-ready', () => {
    for (const [button, tick] of held) if (tickOf(button) === tick) button.click();
  });
}
