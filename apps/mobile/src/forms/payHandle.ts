import { checkText, LIMITS } from '@receipt-splitting/core';

/** Reads a typed payment handle. Null for a blank field, which means that there is none. */
export function readPayHandle(typed: string): ReturnType<typeof checkText> | null {
  return typed.trim() ? checkText(typed, LIMITS.payHandle) : null;
}
