import { useEffect, useRef, useState } from 'react';
import { useSession } from '@/store/session';
import { readKept, textKey, writeKept } from '@/store/unsavedEdits';

export interface KeptText {
  /** Null until the field is typed in. */
  text: string | null;
  type: (text: string) => void;
  /** Given the text that was saved, it leaves alone any that was typed since. */
  forget: (saved?: string) => void;
}

/** A field's text that outlasts a reload. */
export function useKeptText(name: string): KeptText {
  const [key] = useState(() => textKey(useSession.getState().user?.id ?? '', name));
  const [text, setText] = useState<string | null>(null);
  const latest = useRef<string | null>(undefined);
  useEffect(() => {
    void readKept(key).then((kept) => {
      if (typeof kept === 'string' && latest.current === undefined) setText(kept);
    });
  }, [key]);

  function keep(next: string | null): void {
    latest.current = next;
    setText(next);
    void writeKept(key, next === null ? null : JSON.stringify(next));
  }
  return {
    text,
    type: keep,
    forget: (saved) => (saved === undefined || saved === latest.current ? keep(null) : undefined),
  };
}
