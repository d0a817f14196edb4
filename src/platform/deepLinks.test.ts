import { parseDeepLink } from './deepLinks';

it.each(['maydan://news/a1-b2', 'maydan://news/a1-b2/', 'Maydan://news/A1-B2?from=sms'])('parses %s', url => {
  expect(parseDeepLink(url)).toEqual({ resource: 'news', id: 'a1-b2' });
});

it.each([
  'qa.maydan.app:/oauth2redirect?code=1',
  'maydan://payments/1',
  'maydan://news/',
  'maydan://news/../me',
])('ignores %s', url => {
  expect(parseDeepLink(url)).toBeNull();
});
