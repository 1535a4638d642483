import { restingState, type Outcome } from '@receipt-splitting/client';
import { reckon } from '@receipt-splitting/core';
import { renderToString } from 'preact-render-to-string';
import { GuestPage } from './GuestPage';
import type { PageData } from './pageData';
import { NoBillScreen } from './screens/NoBillScreen';

/** Markup has no handlers, so nothing calls this. */
const inert = (): Promise<Outcome> => new Promise(() => {});

/** The server's entry: the page's first screen as HTML, which `main.tsx` takes over. */
export function renderPage({ bill, problem, locale }: PageData): string {
  if (problem) return renderToString(<NoBillScreen problem={problem} />);
  const state = restingState(bill && { ...bill, ...reckon(bill) });
  return renderToString(
    <GuestPage state={state} live={{ run: inert, join: inert }} locale={locale} />,
  );
}
