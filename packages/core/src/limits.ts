/** Text limits count code points. */
export const LIMITS = {
  participants: 50,
  items: 200,
  photos: 10,
  adjustments: 200,
  quantity: 99,
  portions: 99,
  amountCents: 100_000_000_000,
  tipPercent: 100,
  title: 60,
  itemName: 80,
  displayName: 30,
  payHandle: 60,
  typedAmount: 100,
} as const;
