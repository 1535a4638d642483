/** Amounts and percents follow the browser's language. */
export const locale = navigator.language;
