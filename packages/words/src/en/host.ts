export default {
  fromTo: 'From {{from}} to {{to}}',
  settled: 'Settled',
  toCollect: '{{amount}} to collect',
  ofThatUnassigned: '{{amount}} of it is in nobody’s share',
  toPayBack: '{{amount}} to pay back',
  reminder: 'Hi {{name}}, you have {{amount}} to pay for {{title}}.',
  summary: {
    stillOpen: 'The bill is still open, so amounts may change.',
    payTo: 'Pay {{handle}}',
  },
  lock: {
    title: {
      unclaimed: '{{amount}} is still unclaimed',
      overcounted: 'More was counted than ordered',
      ready: 'Lock this bill?',
    },
    confirm: { unclaimed: 'Leave it unassigned', overcounted: 'Lock anyway', ready: 'Lock now' },
    leftOver: 'Left unassigned, it is in nobody’s share.',
    idle_one: '{{names}} has claimed nothing.',
    idle_other: '{{names}} have claimed nothing.',
    evenTip_one: '{{count}} person will carry the whole {{amount}} tip.',
    evenTip_other: '{{count}} people will carry the whole {{amount}} tip.',
    over: '{{name}}: {{tally}}. Its price is divided by those counts.',
    split_one: 'Give it to the only claimer',
    split_other: 'Split it among {{count}} people',
  },
} as const;
