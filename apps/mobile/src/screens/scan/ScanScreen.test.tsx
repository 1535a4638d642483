import { screen } from '@testing-library/react-native';
import { recognizeText } from 'expo-mlkit-ocr';
import { Linking } from 'react-native';
import { answerRequests, press, renderScreen } from '../../../test/render';
import { ScanScreen } from './ScanScreen';

let mockPermission;
jest.mock('expo-camera', () => ({
  CameraView: () => null,
  useCameraPermissions: () => [mockPermission, jest.fn(), jest.fn()],
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///picked.heic' }] }),
}));
jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));
jest.mock('@/scan/preparePhoto', () => ({ preparePhoto: async () => 'file:///upright.jpg' }));
jest.mock('@/scan/photoFile', () => ({ photoFile: () => Promise.reject(new Error('Unreadable')) }));

const column = (x, texts) => ({
  lines: texts.map((text, row) => ({
    text,
    boundingBox: { x, y: row * 30, width: 90, height: 24 },
  })),
});

let saves;
function openScan(permission) {
  mockPermission = permission;
  saves = [];
  answerRequests(({ method, body }) => {
    if (method === 'GET')
      return [200, { status: 'draft', currency: 'USD', tipMode: 'even', contentsVersion: 0 }];
    saves.push(body);
    return [200, { version: 1, events: [] }];
  });
  renderScreen(ScanScreen, { name: 'Scan', params: { shareCode: 'abc' } });
}

test('a denied camera is explained, with Settings and manual entry on offer', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  openScan({ granted: false });
  expect(screen.getByText(/only to photograph a receipt/)).toBeTruthy();
  await press('button', 'Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await press('button', 'Enter manually');
  expect(await screen.findByText('At EditItems abc')).toBeTruthy();
});

test('a photo becomes the draft, once, even when its upload fails', async () => {
  recognizeText.mockResolvedValue({
    blocks: [column(0, ['2 Tacos', 'Tax', 'Total']), column(300, ['9.00', '0.72', '9.72'])],
  });
  openScan({ granted: true });
  await press('button', 'Choose a photo');
  expect(await screen.findByText('At EditItems abc')).toBeTruthy();
  expect(await screen.findByText(/will save without it/)).toBeTruthy();
  expect(saves).toMatchObject([
    {
      items: [{ name: 'Tacos', quantity: 2, priceCents: 900 }],
      taxCents: 72,
      receiptTotalCents: 972,
    },
  ]);
});

test('a photo without prices offers a retake', async () => {
  recognizeText.mockResolvedValue({ blocks: [] });
  openScan({ granted: true });
  await press('button', 'Choose a photo');
  expect(await screen.findByText("Couldn't read receipt")).toBeTruthy();
  await press('button', 'Retake');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeTruthy();
  expect(saves).toEqual([]);
});
