import { createFieldDef, SERVICE } from '../../dev/testing/fixtures';

import { searchServices } from './searchServices';

const SERVICES = [
  { ...SERVICE, code: 'PUB-01', nameAr: 'ترخيص مطبعة', nameEn: 'Printing press licence' },
  { ...SERVICE, code: 'PUB-23', nameAr: 'تصريح تصوير جوي', nameEn: 'Aerial permit', keywordsAr: 'درون' },
  {
    ...SERVICE,
    code: 'CLB-01',
    nameAr: 'عضوية نادٍ رياضي',
    nameEn: 'Sports club membership',
    fields: [createFieldDef({ key: 'club', options: [{ labelAr: 'السد', labelEn: 'Al Sadd' }] })],
  },
];

function listCodes(searchText) {
  return searchServices(SERVICES, searchText).map(({ code }) => code);
}

it.each([
  ['رخصة مطبعة', 'PUB-01'],
  ['المطبعة', 'PUB-01'],
  ['printing license', 'PUB-01'],
  ['درون', 'PUB-23'],
  ['تجديد عضوية', 'CLB-01'],
  ['السد', 'CLB-01'],
])('finds by "%s" only %s', (searchText, code) => {
  expect(listCodes(searchText)).toEqual([code]);
});

it('lists a match by name first', () => {
  expect(listCodes('permit')).toEqual(['PUB-23', 'PUB-01', 'CLB-01']);
});
