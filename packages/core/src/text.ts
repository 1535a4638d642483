import type { Reason, Values } from '@receipt-splitting/words';

export type TextReading =
  { ok: true; text: string } | { ok: false; cause: Reason; values?: Values };

// Controls, half surrogate pairs, line breaks, and the marks that override text direction.
const CONTROL = /[\p{Cc}\p{Cs}\u2028\u2029\u202a-\u202e\u2066-\u2069]/u;
// Not a space, a mark with nothing under it, or a character that is drawn blank.
const VISIBLE = /[^\p{Z}\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\u{1d159}]/u;
/** Composing joins at most four code points into one, and each takes at most two units. */
const UNITS_PER_CHARACTER = 8;

/** Reads a name or title as it is stored: trimmed, composed and within its limit. */
export function checkText(typed: string, maxLength: number): TextReading {
  const tooLong: TextReading = { ok: false, cause: 'textTooLong', values: { count: maxLength } };
  const trimmed = typed.trim();
  // Normalising takes quadratic time on a run of accents.
  if (trimmed.length > maxLength * UNITS_PER_CHARACTER) return tooLong;
  const text = trimmed.normalize('NFC');
  if (!VISIBLE.test(text)) return { ok: false, cause: 'textEmpty' };
  if (CONTROL.test(text)) return { ok: false, cause: 'textControl' };
  return [...text].length > maxLength ? tooLong : { ok: true, text };
}
