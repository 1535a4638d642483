import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Catalogue } from '@receipt-splitting/words';
import english from '@receipt-splitting/words/en';
import { isLanguage, loadCatalogue, type Language } from '@receipt-splitting/words/languages';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** It belongs to the device, so it outlasts a sign-out. */
const CHOICE_KEY = 'receipt-splitting.language';

interface LanguageState {
  shown: Language;
  catalogue: Catalogue;
  /** The best of the device's languages. */
  device: Language;
  /** From Settings, where null follows the device. Undefined until it has been read. */
  choice?: Language | null;
}

export const useLanguage = create<LanguageState>(() => ({
  shown: 'en',
  catalogue: english,
  device: 'en',
}));

/** Shows a language that has loaded, unless another has become the wanted one meanwhile. */
function show(language: Language, catalogue: Catalogue): void {
  const { shown, choice, device } = useLanguage.getState();
  if (language === shown || language !== (choice ?? device)) return;
  for (const [section, sentences] of Object.entries(catalogue)) {
    i18next.addResourceBundle(language, section, sentences);
  }
  useLanguage.setState({ shown: language, catalogue });
  void i18next.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

/** Shows the chosen language, or else the device's. If it cannot be fetched, nothing changes. */
export async function followDevice(device: Language): Promise<void> {
  useLanguage.setState({ device });
  if (useLanguage.getState().choice === undefined) {
    const stored = await AsyncStorage.getItem(CHOICE_KEY).catch(() => null);
    useLanguage.setState({ choice: isLanguage(stored) ? stored : null });
  }
  const language = useLanguage.getState().choice ?? device;
  const catalogue = await loadCatalogue(language).catch(() => null);
  if (catalogue) show(language, catalogue);
}

/** Rejects, having changed nothing, if the language cannot be fetched or the choice be stored. */
export async function chooseLanguage(choice: Language | null): Promise<void> {
  const language = choice ?? useLanguage.getState().device;
  const catalogue = await loadCatalogue(language);
  await (choice ? AsyncStorage.setItem(CHOICE_KEY, choice) : AsyncStorage.removeItem(CHOICE_KEY));
  useLanguage.setState({ choice });
  show(language, catalogue);
}
