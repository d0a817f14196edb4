const EASTERN_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹';
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const COMBINING_MARKS_AND_TATWEEL = /[\u0300-\u036F\u064B-\u065F\u0670\u0640]/g;
// In a shorter word, the rest would match unrelated words.
const DEFINITE_ARTICLE = /^ال(?=.{3})/;
const GROUPED_NUMBER = /^[0-9]{1,3}(,[0-9]{3})+(\.[0-9]+)?$/;

/** Removes direction marks and surrounding whitespace. */
export function normalizeText(text: string): string {
  return text.replace(DIRECTION_MARKS, '').trim();
}

/** Applies `normalizeText` and converts Arabic-Indic and Persian digits and separators to ASCII. */
export function normalizeDigits(text: string): string {
  return normalizeText(text)
    .replace(/[٠-٩۰-۹]/g, digit => String(EASTERN_DIGITS.indexOf(digit) % 10))
    .replace(/٫/g, '.')
    .replace(/٬/g, ',');
}

/** Applies `normalizeDigits` and removes thousands separators. An ambiguous `1,5` stays unchanged. */
export function normalizeNumber(text: string): string {
  const number = normalizeDigits(text);
  return GROUPED_NUMBER.test(number) ? number.replace(/,/g, '') : number;
}

export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Whether `text` contains every word of `query`, ignoring case, diacritics, letter variants and `ال`. */
export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitWords(foldText(query)).every(word => foldedText.includes(word.replace(DEFINITE_ARTICLE, '')));
}

function foldText(text: string): string {
  // NFKD splits أ, إ and آ into a plain alef and a combining mark.
  return normalizeDigits(text)
    .normalize('NFKD')
    .replace(COMBINING_MARKS_AND_TATWEEL, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .replace(/’/g, "'")
    .toLowerCase();
}

/** Keeps the order of a reference, code or phone number inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Lets a user's text, in either script, keep its own direction inside a sentence. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Inserts a word joiner after each hyphen before a digit, so that a reference stays on one line. */
export function preventNumberBreaks(text: string): string {
  return text.replace(/-(?=[0-9])/g, '-\u2060');
}
