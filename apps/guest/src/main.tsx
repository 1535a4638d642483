import type { LiveBill } from '@receipt-splitting/client';
import type { UnsplitView } from '@receipt-splitting/core';
import { hydrate, render, type VNode } from 'preact';
import { GuestPage } from './GuestPage';
import { useLiveState } from './hooks/useLiveState';
import type { PageData } from './pageData';
import { connect, followPageLifecycle } from './platform/connection';
import { loadIdentity } from './platform/identity';
import { loadTypeface } from './platform/typeface';
import './styles/page.css';

function LivePage(props: { live: LiveBill; locale: string; storageBlocked: boolean }): VNode {
  return <GuestPage {...props} state={useLiveState(props.live)} />;
}

function takeOver(page: HTMLElement, bill: UnsplitView, locale: string): void {
  const identity = loadIdentity(bill.shareCode);
  // A browser that has lost its token is a new guest, whoever the server drew the page for.
  const stranger = identity.isNew && !!bill.viewerId;
  const live = connect(stranger ? { ...bill, viewerId: null } : bill, identity);
  if (stranger) page.replaceChildren();
  const draw = stranger ? render : hydrate;
  draw(<LivePage live={live} locale={locale} storageBlocked={!identity.durable} />, page);
  followPageLifecycle(live);
  // `earlyTaps.ts` waits for this.
  dispatchEvent(new Event('page-ready'));
}

function start(): void {
  void loadTypeface();
  const { bill, locale } = JSON.parse(document.getElementById('data')!.textContent) as PageData;
  if (bill) takeOver(document.getElementById('page')!, bill, locale);
}

// The server's markup is painted first.
requestAnimationFrame(() => setTimeout(start));
