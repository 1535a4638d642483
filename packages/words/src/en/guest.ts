export default {
  title: 'Split the bill',
  description: 'Tap what you had and see your share, with tax and tip.',
} as const;
