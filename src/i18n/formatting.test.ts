import '../../dev/testing/removeMissingGlobals';
import { t } from 'i18next';

import { ApiError } from '../api/ApiError';

import { initializeI18n } from '.';
import { formatDate, formatTimestamp, getCalendarDate } from './dates';
import { describeError } from './errors';
import { formatAmount, formatDirhams, parseDirhams } from './numbers';
import { matchesSearch } from './text';

beforeEach(() => jest.setSystemTime(new Date('2027-01-10T09:00:00Z')));

describe('in Arabic', () => {
  beforeAll(() => initializeI18n('ar'));

  it.each([
    [0, 'لا توجد خدمات'],
    [1, 'خدمة واحدة'],
    [2, 'خدمتان'],
    [7, '7 خدمات'],
    [34, '34 خدمة'],
    [100, '100 خدمة'],
  ])('selects the plural form of count=%i', (count, expected) => {
    expect(t('catalogue.serviceCount', { count })).toBe(expected);
  });

  it('writes a date with the digits 0-9', () => {
    expect(formatDate('2027-03-04')).toBe('4 مارس 2027');
  });

  it('writes the currency after the amount', () => {
    expect(formatAmount('1150.00')).toBe('1,150.00 ر.ق');
  });
});

describe('in English', () => {
  beforeAll(() => initializeI18n('en'));

  it("shows a timestamp in Qatar's time", () => {
    expect(formatTimestamp('2027-01-09T21:15:00Z')).toBe('today, 00:15');
  });

  it('subtracts amounts exactly', () => {
    expect(formatDirhams(parseDirhams('0.3') - parseDirhams('0.10'))).toBe('QAR 0.20');
  });

  it("formats a date in an error's details", () => {
    const error = new ApiError(409, { code: 'renewal_too_early', details: { opensOn: '2027-05-30' } });
    expect(describeError(error)).toContain('30 May 2027');
  });

  it('never shows an unknown error code', () => {
    expect(describeError(new ApiError(409, { code: 'future_code' }))).toBe(
      'Something went wrong. Please try again.',
    );
  });
});

it('takes the calendar date at 00:15 in Doha from Doha', () => {
  expect(getCalendarDate('2027-03-03T21:15:00Z')).toBe('2027-03-04');
});

it.each([
  ['ترخيص محطة إذاعية', 'اذاعيه'],
  ['ترخيص مَكْتَبَة', 'مكتـــبة'],
  ['موسيقى', 'موسيقي'],
  ['Radio station licence', ' LICENCE radio '],
  ['Manager’s name', "manager's"],
])('finds "%s" by "%s"', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

it('requires every word of a search', () => {
  expect(matchesSearch('Radio station licence', 'radio permit')).toBe(false);
});
