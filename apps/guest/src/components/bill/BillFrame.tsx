import { hostOf, moneyOf } from '@receipt-splitting/client/table';
import { totalOf, type BillView } from '@receipt-splitting/core';
import type { ComponentProps, VNode } from 'preact';
import { useWords } from '../../hooks/useWords';
import { Frame } from '../common/Frame';
import { LanguagePicker } from '../common/LanguagePicker';

type Props = { bill: BillView } & Omit<ComponentProps<typeof Frame>, 'title' | 'subtitle'>;

/** The title, total and host: enough to tell a guest that this is their table. */
export function BillFrame({ bill, children, ...rest }: Props): VNode {
  const words = useWords();
  const total = moneyOf(bill, words)(totalOf(bill));
  const subtitle = words.say('guest.hostedBy', { total, host: hostOf(bill, words).name });
  return (
    <Frame title={bill.title} subtitle={subtitle} {...rest}>
      {children}
      <LanguagePicker />
    </Frame>
  );
}
