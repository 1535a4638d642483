import type { BillView } from '@receipt-splitting/core';
import { render } from 'preact';
import { GuestPage } from './GuestPage';
import { connect, followPageLifecycle } from './platform/connection';
import { loadIdentity } from './platform/identity';
import { NotFoundScreen } from './screens/NotFoundScreen';
import './fonts.css';
import './styles.css';

const page = document.getElementById('page')!;
const bill = JSON.parse(document.getElementById('bill')!.textContent) as BillView | null;

if (bill) {
  const identity = loadIdentity(bill.shareCode);
  const live = connect(bill, identity);
  render(<GuestPage live={live} storageBlocked={!identity.durable} />, page);
  followPageLifecycle(live);
} else {
  render(<NotFoundScreen />, page);
}
