import escapeRegExp from 'lodash/escapeRegExp';
import fs from 'node:fs';
import path from 'node:path';

import { ar } from './ar';
import { en } from './en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const ARABIC_PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];
// The CLI, a gateway, a probe, the Apple relay or the WebSocket receives these, never a screen.
const UNTRANSLATED_ERROR_CODES = [
  'already_revoked',
  'already_staff',
  'authorization_denied',
  'authorization_expired',
  'invalid_callback',
  'invalid_grant',
  'invalid_invitation',
  'invalid_signature',
  'invalid_state',
  'not_ready',
  'role_changed',
];

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function readSources(directory, fileNamePattern) {
  const root = path.join(__dirname, '../..', directory);
  return fs
    .readdirSync(root, { recursive: true })
    .filter(fileName => fileNamePattern.test(fileName) && !fileName.includes('.test.'))
    .map(fileName => fs.readFileSync(path.join(root, fileName), 'utf8'))
    .join('\n');
}

const englishKeys = [...new Set(flattenTexts(en).map(([key]) => key.replace(PLURAL_SUFFIX, '')))];
const appSource = readSources('src', /\.tsx?$/);
const serverSource = readSources('server/maydan', /\.py$/);

it('has each English text in Arabic, with all six plural forms', () => {
  const expectedKeys = flattenTexts(en).flatMap(([key]) =>
    PLURAL_SUFFIX.test(key) ? ARABIC_PLURAL_FORMS.map(form => key.replace(PLURAL_SUFFIX, `_${form}`)) : key,
  );
  expect(new Set(flattenTexts(ar).map(([key]) => key))).toEqual(new Set(expectedKeys));
});

it('leaves no English in an Arabic text', () => {
  const withLatinWords = flattenTexts(ar).filter(([, text]) =>
    /[a-z]{2}/i.test(text.replace(/\{\{\w+\}\}|PDF|Apple|Google/g, '')),
  );
  expect(withLatinWords).toEqual([]);
});

it('has no unused text', () => {
  // A template such as `review.${decision}.title` uses every key that it can produce.
  const keyPatterns = [...appSource.matchAll(/['`]([a-z]+\.[\w.]*(?:\$\{[^}]+\}[\w.]*)*)['`]/g)].map(
    ([, template]) =>
      new RegExp(
        `^${template
          .split(/\$\{[^}]+\}/)
          .map(escapeRegExp)
          .join('\\w+')}$`,
      ),
  );
  expect(englishKeys.filter(key => !keyPatterns.some(pattern => pattern.test(key)))).toEqual([]);
});

it('has a text for each error code that the server raises', () => {
  const errorPattern =
    /\b(?:Conflict|Forbidden|TooManyRequests|Unauthorized|Unprocessable|Upstream)Error\(\s*"(\w+)"/g;
  const codes = new Set([...serverSource.matchAll(errorPattern)].map(([, code]) => code));
  expect([...codes].filter(code => !englishKeys.includes(`errors.${code}`)).sort()).toEqual(
    UNTRANSLATED_ERROR_CODES,
  );
});
