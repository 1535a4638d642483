export default {
  billNotFound: 'Bill not found',
} as const;
