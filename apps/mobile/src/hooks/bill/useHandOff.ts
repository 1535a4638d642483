import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { showToast } from '@/store/toast';

export interface HandOff {
  /** `copied` is the confirmation to show. */
  copy: (text: string, copied: string) => Promise<void>;
  /** Opens the system's share sheet, or copies where there is none. */
  share: (text: string, copied: string) => Promise<void>;
}

/** Passes text on to other apps. */
export function useHandOff(): HandOff {
  const { t } = useTranslation('bill');

  async function copy(text: string, copied: string): Promise<void> {
    const done = await setStringAsync(text).catch(() => false);
    showToast(done ? copied : t('copyFailed'));
  }

  async function share(text: string, copied: string): Promise<void> {
    try {
      await Share.share({ message: text });
    } catch (error) {
      const dismissed = error instanceof Error && error.name === 'AbortError';
      if (!dismissed) await copy(text, copied);
    }
  }

  return { copy, share };
}
