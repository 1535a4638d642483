import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useLanguage } from './language';

/** Mounts a screen afresh in a new language, so that it keeps no sentence from the old one. */
export function InLanguage({ children }: { children: ReactNode }): ReactElement {
  return <Fragment key={useLanguage((state) => state.shown)}>{children}</Fragment>;
}
