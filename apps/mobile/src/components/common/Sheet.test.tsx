import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Modal, Platform, Pressable } from 'react-native';
import '@/i18n';
import { PillButton, Sheet } from '.';
import { TapShield } from './TapShield';

jest.useFakeTimers();
beforeEach(() => jest.advanceTimersByTime(1000));

/** A touch, offered to the root before the control, as React Native's responder system does. */
function touch(name, pageX = 100) {
  const kept = screen.root.props.onStartShouldSetResponderCapture({
    nativeEvent: { pageX, pageY: 100 },
  });
  if (!kept) fireEvent.press(screen.getByRole('button', { name }));
}

function Table() {
  const [locked, setLocked] = useState(false);
  const [count, setCount] = useState(0);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  return (
    <TapShield>
      <PillButton
        label={locked ? 'Unlock' : 'Lock'}
        onPress={() => setTimeout(() => setLocked(!locked), 2000)}
      />
      <Pressable role="button" aria-label="Increase Beers" onPress={() => setCount(count + 1)} />
      <PillButton label={`Pay for ${count}`} onPress={() => setSheet('Pay')} />
      <Sheet visible={sheet === 'Pay'} title="Pay" onClose={close}>
        <PillButton label="Next" onPress={() => setSheet('Confirm')} />
      </Sheet>
      <Sheet visible={sheet === 'Confirm'} title="Confirm" onClose={close} />
    </TapShield>
  );
}

async function open() {
  render(<Table />);
  await act(async () => undefined);
}
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const heading = (name) => screen.queryByRole('heading', { name });

test('a sheet takes no tap where it opened, until the guard ends', async () => {
  await open();
  touch('Pay for 0');
  touch('Close', 110);
  expect(heading('Pay')).toBeTruthy();
  wait(500);
  touch('Close', 110);
  expect(heading('Pay')).toBeNull();
});

test('a label that flips long after its tap is guarded again', async () => {
  await open();
  touch('Lock');
  wait(2000);
  touch('Unlock');
  wait(2000);
  expect(screen.getByText('Unlock')).toBeTruthy();
});

test('quick taps on a stepper all count, even as they relabel a guarded button', async () => {
  await open();
  touch('Pay for 0');
  touch('Close', 300);
  for (let taps = 0; taps < 3; taps += 1) touch('Increase Beers', 200);
  expect(screen.getByText('Pay for 3')).toBeTruthy();
});

test('a screen reader’s touches are never kept', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await open();
  touch('Pay for 0');
  touch('Close');
  expect(heading('Pay')).toBeNull();
});

test('Android’s Back, which reaches the modal as a request, closes the sheet', async () => {
  await open();
  touch('Pay for 0');
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(heading('Pay')).toBeNull();
});

test('on iOS, a sheet waits for the one that it replaces to be dismissed', async () => {
  await open();
  touch('Pay for 0');
  touch('Next', 300);
  expect(heading('Confirm') === null).toBe(Platform.OS === 'ios');
  wait(100);
  expect(heading('Confirm')).toBeTruthy();
});
