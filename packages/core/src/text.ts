export type TextReading = { ok: true; text: string } | { ok: false; reason: string };

// Controls, half surrogate pairs, line breaks, and the marks that override text direction.
const CONTROL = /[\p{Cc}\p{Cs}\u2028\u2029\u202a-\u202e\u2066-\u2069]/u;
const VISIBLE = /[^\p{Z}\p{Default_Ignorable_Code_Point}]/u;

/** Reads a name or title as it is stored: trimmed, composed and within its limit. */
export function checkText(typed: string, maxLength: number): TextReading {
  const text = typed.trim().normalize('NFC');
  if (!VISIBLE.test(text)) return { ok: false, reason: 'This can’t be empty' };
  if (CONTROL.test(text)) return { ok: false, reason: 'Remove line breaks and control characters' };
  if ([...text].length > maxLength) {
    return { ok: false, reason: `Use at most ${maxLength} characters` };
  }
  return { ok: true, text };
}
