@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-400-normal.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2212;
}
@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-ext-400-normal.woff2');
  unicode-range: U+100-130, U+132-151, U+154-2BA, U+20A0-20AB, U+20AD-20C0;
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-600-normal.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2212;
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-latin-ext-600-normal.woff2');
  unicode-range: U+100-130, U+132-151, U+154-2BA, U+20A0-20AB, U+20AD-20C0;
}
/* A family of its own, so that a Hindi name on another language's page does not fetch it. */
@font-face {
  font-family: PoppinsHindi;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-devanagari-400-normal.woff2');
  unicode-range: U+900-97F;
}
@font-face {
  font-family: PoppinsHindi;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/poppins/files/poppins-devanagari-600-normal.woff2');
  unicode-range: U+900-97F;
}
.font-brand:lang(hi) {
  font-family: Poppins, PoppinsHindi, system-ui, sans-serif;
}
