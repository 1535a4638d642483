import type { Words } from '@receipt-splitting/words';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';

export const WordsContext = createContext<Words>(null!);

export const useWords = (): Words => useContext(WordsContext);
