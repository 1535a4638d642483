export default {
  unreachable: 'No connection. Try again when you’re back online.',
  unexpected: 'Something went wrong. Try again.',
  tapOvertaken: 'It changed before your tap got through',
  tapExpired: 'Your tap waited too long for a connection',
} as const;
