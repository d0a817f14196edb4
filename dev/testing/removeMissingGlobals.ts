// Import this first: it removes what Node has and Hermes lacks, so that Node cannot hide a missing polyfill.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
]) {
  Reflect.deleteProperty(Intl, name);
}
for (const name of ['structuredClone', 'TextDecoder']) {
  Reflect.deleteProperty(globalThis, name);
}
// Hermes on iOS lacks the first and implements the second heuristically.
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatToParts');

export {};
