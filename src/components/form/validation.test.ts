import { validateValues } from './validation';

const ZONE = { key: 'zone', type: 'number', required: true, minimum: 1, maximum: 99 };

function validateValue(attributes, value, otherValues = {}) {
  return validateValues([{ key: 'field', type: 'text', required: true, ...attributes }], {
    ...otherValues,
    field: value,
  });
}

it.each([
  [{ type: 'number' }, '٥٥'],
  [{ type: 'number' }, ' \u202D۱۲\u202C '],
  [{ type: 'number' }, '1,500'],
  [{ type: 'number' }, '0'],
  [{ maxLength: 2 }, '😀😀'],
  [{ pattern: '[0-9]{3}' }, '١٢٣'],
  [{ type: 'address', required: false, parts: [ZONE] }, { zone: ' ' }],
])('accepts for %j the value %j', (attributes, value) => {
  expect(validateValue(attributes, value)).toEqual({});
});

it.each([
  [{}, '  ', { field: 'required' }],
  [{ maxLength: 2 }, 'abc', { field: 'too_long' }],
  [{ type: 'number' }, '1,5', { field: 'invalid' }],
  [{ type: 'select', options: [{ key: 'a' }] }, 'removed', { field: 'invalid' }],
  [{ type: 'date', notInFuture: true }, '2999-01-01', { field: 'out_of_range' }],
  [{ type: 'date', notInPast: true }, '2001-01-01', { field: 'out_of_range' }],
  [{ type: 'address', parts: [ZONE] }, { zone: '0' }, { 'field.zone': 'out_of_range' }],
])('refuses for %j the value %j', (attributes, value, expectedCodes) => {
  expect(validateValue(attributes, value)).toEqual(expectedCodes);
});

it('refuses an end date before the start date', () => {
  expect(validateValue({ type: 'date', notBefore: 'start' }, '2027-03-03', { start: '2027-03-04' })).toEqual({
    field: 'before_start',
  });
});
