import { normalizeDigits } from '../../i18n/text';

/** Matches `19:30`, `7.30`, `1930`, `7`, `7:30 pm` and `7:30 م`, once the digits are normalized. */
export const TIME_PATTERN =
  '([01]?[0-9]|2[0-3])(?:[:.]?([0-5][0-9]))?\\s*(?:([Aa]\\.?[Mm]\\.?|ص(?:باح\\S*)?)|([Pp]\\.?[Mm]\\.?|م(?:ساء\\S*)?))?';

/** Returns the 24-hour time as `HH:MM`. `text` must match `TIME_PATTERN`. */
export function parseTypedTime(text: string): string {
  const match = new RegExp(`^${TIME_PATTERN}$`).exec(normalizeDigits(text));
  if (match === null) {
    throw new Error(`text=${text} does not match TIME_PATTERN`);
  }
  const [, hourText, minutes = '00', amSuffix, pmSuffix] = match;
  const typedHour = Number(hourText);
  const hour = typedHour <= 12 && (amSuffix || pmSuffix) ? (typedHour % 12) + (pmSuffix ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
