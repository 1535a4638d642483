import { ApiError } from '@receipt-splitting/client';
import { parseReceipt } from '@receipt-splitting/core';
import { act, screen } from '@testing-library/react-native';
import { recognizeText } from 'expo-mlkit-ocr';
import { AppState, Linking } from 'react-native';
import { press, renderScreen } from '../../../test/render';
import { ScanScreen } from './ScanScreen';

let mockAllowed;
let mockCamera;
const mockDeliver = jest.fn();
jest.mock('@/hooks/editor/useScanDelivery', () => ({ useScanDelivery: () => mockDeliver }));
// The permission hook is Expo's own. Only the native calls under it are stood in for.
jest.mock('expo-camera', () => {
  const answer = async () => ({
    granted: mockAllowed,
    status: mockAllowed ? 'granted' : 'denied',
    canAskAgain: false,
  });
  return {
    useCameraPermissions: require('expo-modules-core').createPermissionHook({
      getMethod: answer,
      requestMethod: answer,
    }),
    CameraView: (props) => {
      mockCamera = props;
      require('react').useImperativeHandle(props.ref, () => ({
        takePictureAsync: async () => ({ uri: 'file:///shot.jpg' }),
      }));
      return null;
    },
  };
});
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///picked.heic' }] }),
}));
jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));
// A saved file's name carries how far its pixels have been turned.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let turn = Number(/turned-(\d+)/.exec(uri)?.[1] ?? 0);
      return {
        resize: jest.fn(),
        rotate: (degrees) => (turn += degrees),
        async renderAsync() {
          const saved = { uri: `file:///turned-${turn}.jpg` };
          return { width: 3000, height: 4000, saveAsync: async () => saved };
        },
      };
    },
  },
}));

const RECEIPT = [
  ['2 Fish Tacos', '9.00'],
  ['Green Salad', '6.00'],
  ['Sales Tax', '1.20'],
  ['Total Due', '16.20'],
];
const SIDE = 400;

const turnBox = ({ x, y, width, height }, turn) =>
  turn === 0
    ? { x, y, width, height }
    : turnBox({ x: SIDE - y - height, y: x, width: height, height: width }, turn - 90);

/** As the library's Kotlin and Swift answer: upright boxes for lines and words, and no angle. */
function recognised(rows, turn) {
  const line = (text, left, row) => {
    const box = (from, length) =>
      turnBox({ x: left + from * 12, y: row * 30, width: length * 12, height: 22 }, turn);
    return {
      text,
      boundingBox: box(0, text.length),
      elements: [...text.matchAll(/\S+/g)].map((word) => ({
        text: word[0],
        boundingBox: box(word.index, word[0].length),
      })),
    };
  };
  const lines = rows.flatMap(([name, price], row) => [
    ...(name ? [line(name, 0, row)] : []),
    ...(price ? [line(price, SIDE - 12 * price.length, row)] : []),
  ]);
  return { blocks: [{ lines: [...lines, { text: '7.77', boundingBox: {}, elements: [] }] }] };
}

/** Stands in for a recogniser shown a receipt that lies `lying` degrees clockwise. */
function photograph(rows, { lying = 0, readsAnyWayUp = true } = {}) {
  recognizeText.mockImplementation(async (uri) => {
    const turn = (lying + Number(/turned-(\d+)/.exec(uri)[1])) % 360;
    return recognised(turn === 0 || readsAnyWayUp ? rows : [["00'6"], ['xe1']], turn);
  });
}

async function openScan(allowed = true) {
  mockAllowed = allowed;
  renderScreen(ScanScreen, { name: 'Scan', params: { shareCode: 'abc' } });
  await act(async () => undefined);
}

beforeEach(() => {
  recognizeText.mockReset();
  mockDeliver.mockReset();
  mockDeliver.mockImplementation(async (lines) => parseReceipt(lines, 'USD').items.length > 0);
});

test('a denied camera is explained, with manual entry on offer', async () => {
  await openScan(false);
  expect(screen.getByText(/only to photograph a receipt/)).toBeTruthy();
  await press('button', 'Enter manually');
  expect(await screen.findByText('At EditItems abc')).toBeTruthy();
});

test('a camera allowed in Settings is there on the way back, and takes the photo', async () => {
  const listeners = [];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') listeners.push(listener);
    return { remove: jest.fn() };
  });
  jest.spyOn(Linking, 'openSettings').mockImplementation(async () => {
    listeners.forEach((listener) => listener('background'));
    mockAllowed = true;
  });
  photograph(RECEIPT);
  await openScan(false);
  await press('button', 'Open Settings');
  await act(async () => listeners.forEach((listener) => listener('active')));
  expect(screen.getByRole('button', { name: 'Take photo', disabled: true })).toBeTruthy();
  act(() => mockCamera.onCameraReady());
  await press('button', 'Take photo');
  expect(await screen.findByText('At EditItems abc')).toBeTruthy();
  expect(recognizeText).toHaveBeenCalledTimes(1);
});

test('a camera that does not start says so', async () => {
  await openScan();
  act(() => mockCamera.onMountError({ message: 'Camera is in use' }));
  expect(screen.getByText('The camera isn’t available')).toBeTruthy();
});

test.each([0, 90, 180, 270].flatMap((lying) => [true, false].map((any) => [lying, any])))(
  'a receipt lying at %i° is read and kept upright (recogniser reads any way up: %s)',
  async (lying, readsAnyWayUp) => {
    photograph(RECEIPT, { lying, readsAnyWayUp });
    await openScan();
    await press('button', 'Choose a photo');
    expect(await screen.findByText('At EditItems abc')).toBeTruthy();
    const [[lines, photo]] = mockDeliver.mock.calls;
    expect(photo).toBe(`file:///turned-${(360 - lying) % 360}.jpg`);
    expect(lines).toHaveLength(8);
    expect(parseReceipt(lines, 'USD')).toMatchObject({
      items: [
        { name: 'Fish Tacos', quantity: 2, priceCents: 900 },
        { name: 'Green Salad', priceCents: 600 },
      ],
      taxCents: 120,
      totalCents: 1620,
    });
  },
);

test('upside-down rows that were each read as one line are turned too', async () => {
  photograph(
    RECEIPT.map(([name, price]) => [name.padEnd(33 - price.length) + price]),
    { lying: 180 },
  );
  await openScan();
  await press('button', 'Choose a photo');
  await screen.findByText('At EditItems abc');
  expect(mockDeliver.mock.calls[0][1]).toBe('file:///turned-180.jpg');
});

test('a photo without prices offers a retake', async () => {
  recognizeText.mockResolvedValue({ text: '', blocks: [] });
  await openScan();
  await press('button', 'Choose a photo');
  expect(await screen.findByText("Couldn't read receipt")).toBeTruthy();
  await press('button', 'Retake');
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeTruthy();
});

test('amounts without their names are put down to the script', async () => {
  photograph(RECEIPT.map(([, price]) => ['', price]));
  await openScan();
  await press('button', 'Choose a photo');
  expect(await screen.findByText(/script/)).toBeTruthy();
});

test('a failed save says what the server said, and is repeated without a second reading', async () => {
  photograph(RECEIPT);
  mockDeliver.mockRejectedValueOnce(
    new ApiError(500, { code: 'internal', message: 'Something went wrong' }),
  );
  await openScan();
  await press('button', 'Choose a photo');
  expect(await screen.findByText(/went wrong/)).toBeTruthy();
  expect(screen.queryByText(/connection/i)).toBeNull();
  await press('button', 'Try again');
  expect(await screen.findByText('At EditItems abc')).toBeTruthy();
  expect(recognizeText).toHaveBeenCalledTimes(1);
  expect(mockDeliver).toHaveBeenCalledTimes(2);
});
