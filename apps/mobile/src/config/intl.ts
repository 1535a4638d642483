// Hermes lacks these. Its own Intl formats numbers and dates; the polyfills match by Intl.Locale.
// The data for any other language comes with that language's catalogue.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-displaynames/polyfill.js';
import '@formatjs/intl-displaynames/locale-data/en.js';
import '@formatjs/intl-listformat/polyfill.js';
import '@formatjs/intl-listformat/locale-data/en.js';
import 'intl-pluralrules';
