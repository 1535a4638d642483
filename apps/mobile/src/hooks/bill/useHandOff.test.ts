import { renderHook } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import '@/i18n';
import { dismissToast, useToast } from '@/store/toast';
import { useHandOff } from './useHandOff';

// React Native's own Share runs, over each platform's native module.
const mockSheet = jest.fn();
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: { share: ({ message }) => mockSheet(message).then(() => ({ action: 'sharedAction' })) },
}));
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: {
    showShareActionSheetWithOptions: ({ message }, onFailure, onClose) =>
      mockSheet(message).then((completed) => onClose(completed, null), onFailure),
  },
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function share() {
  jest.clearAllMocks();
  dismissToast();
  await renderHook(useHandOff).result.current.share('Sam owes $4.00', 'Copied');
  expect(mockSheet).toHaveBeenCalledWith('Sam owes $4.00');
  return { copied: setStringAsync.mock.calls.flat(), toast: useToast.getState().toast?.message };
}

test.each([true, false])(
  `${Platform.OS}: a sheet that closes (sent: %s) copies nothing`,
  async (sent) => {
    mockSheet.mockResolvedValue(sent);
    expect(await share()).toEqual({ copied: [], toast: undefined });
  },
);

test('a sheet that cannot open copies the text, and says so', async () => {
  mockSheet.mockRejectedValue(new Error('E_UNABLE_TO_OPEN_DIALOG'));
  expect(await share()).toEqual({ copied: ['Sam owes $4.00'], toast: 'Copied' });
});
