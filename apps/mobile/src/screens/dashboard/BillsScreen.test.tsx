import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { useSession } from '@/store/session';
import { answerRequests, renderScreen } from '../../../test/render';
import { BillsScreen } from './BillsScreen';

const bill = (fields) => ({
  shareCode: 'aaaaaaaaaa',
  title: 'Taco night',
  currency: 'USD',
  status: 'locked',
  createdAt: '2020-03-14T12:00:00Z',
  totalCents: 3900,
  paidCount: 1,
  payerCount: 2,
  toCollectCents: 1300,
  settled: false,
  shareCents: 1300,
  owedCents: 1300,
  dueCents: 1300,
  ...fields,
});
const page = (bills, nextCursor = null) => [200, { bills, nextCursor }];
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('an empty account offers a new bill', async () => {
  answerRequests(() => page([]));
  renderScreen(BillsScreen);
  await screen.findByText('No bills yet');
  press('New bill');
  expect(await screen.findByText('At NewBill')).toBeOnTheScreen();
});

test('a row shows the date, status, tally and total, and opens the bill', async () => {
  answerRequests(() => page([bill()]));
  renderScreen(BillsScreen);
  await screen.findByText('1/2 paid');
  press('Taco night, Locked · Mar 14, 2020, $13.00 to collect, 1/2 paid, $39.00');
  expect(await screen.findByText('At BillLive aaaaaaaaaa')).toBeOnTheScreen();
});

test.each([
  [{}, '$13.00 to pay'],
  [{ dueCents: 0 }, 'Paid'],
  [{ dueCents: -200 }, '$2.00 to get back'],
  [{ dueCents: 0, owedCents: 0 }, 'Paid for you'],
])('a joined row shows one’s own share beside the total: %j', async (fields, standing) => {
  answerRequests(({ query }) => page(query.get('role') === 'joined' ? [bill(fields)] : []));
  renderScreen(BillsScreen);
  fireEvent.press(screen.getByRole('radio', { name: 'Joined' }));
  await screen.findByText(standing);
  expect(screen.getByRole('button', { name: /\$13\.00, of \$39\.00$/ })).toBeOnTheScreen();
});

test('a draft resumes in the editor', async () => {
  answerRequests(() => page([bill({ status: 'draft' })]));
  renderScreen(BillsScreen);
  fireEvent.press(await screen.findByText('Draft'));
  expect(await screen.findByText('At EditItems aaaaaaaaaa')).toBeOnTheScreen();
});

test('Joined is a list of its own', async () => {
  answerRequests(({ query }) => page([bill({ title: `A ${query.get('role')} bill` })]));
  renderScreen(BillsScreen);
  await screen.findByText('A hosted bill');
  fireEvent.press(screen.getByRole('radio', { name: 'Joined' }));
  await screen.findByText('A joined bill');
  expect(screen.queryByText('A hosted bill')).toBeNull();
  expect(screen.getByRole('radio', { name: 'Joined' })).toBeChecked();
});

test('the end of the list loads the next page', async () => {
  answerRequests(({ query }) =>
    query.get('cursor') === 'next'
      ? page([bill({ shareCode: 'bbbbbbbbbb', title: 'Older' })])
      : page([bill()], 'next'),
  );
  renderScreen(BillsScreen);
  await screen.findByText('Taco night');
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await screen.findByText('Older');
  expect(screen.getByText('Taco night')).toBeOnTheScreen();
});

test('a failed load is not an empty list, and can be retried', async () => {
  renderScreen(BillsScreen);
  await screen.findByText('Couldn’t load your bills');
  expect(screen.queryByText('No bills yet')).toBeNull();

  answerRequests(() => page([bill()]));
  press('Try again');
  await screen.findByText('Taco night');
  expect(screen.queryByText(/offline/)).toBeNull();
});

test('loaded bills stay visible offline', async () => {
  answerRequests(() => page([bill()]));
  const { queryClient } = renderScreen(BillsScreen);
  await screen.findByText('Taco night');
  answerRequests(() => Promise.reject(new TypeError('Network request failed')));
  await act(() => queryClient.refetchQueries());
  await screen.findByText(/offline/);
  expect(screen.getByText('Taco night')).toBeOnTheScreen();
});

test('a refused token ends the session', async () => {
  answerRequests(() => [401, { code: 'unauthorized', message: 'Sign in again' }]);
  renderScreen(BillsScreen);
  await screen.findByText('Sign in again');
  expect(useSession.getState()).toEqual({ user: null, token: null, ending: 'expired' });
});
