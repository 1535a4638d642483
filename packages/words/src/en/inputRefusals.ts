export default {
  emptyAmount: 'Enter an amount',
  notAnAmount: 'Enter an amount, using digits and one decimal mark',
  negativeAmount: 'An amount can’t be negative. Put money off in the Discount field',
  percentForAmount: 'Enter an amount here, not a percent',
  abbreviatedThousands: 'Write thousands in full, such as 45000',
  noDecimals: '{{currency}} has no decimals. If you meant thousands, leave out the separator',
  tooManyDecimals:
    '{{currency}} has {{places}} decimals. If you meant thousands, leave out the separator',
  amountTooLarge: 'The most is {{most}}',
  notAPercent: 'Enter a percent from 0 to {{most}}, with at most 2 decimals',
} as const;
