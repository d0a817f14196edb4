import sortBy from 'lodash/sortBy';

import type { Service } from '../api/types';
import { matchesSearch, splitWords } from '../i18n/text';

/** People use these words for any service, whichever one its name has. */
const GENERIC_WORDS = 'رخصة ترخيص تصريح تجديد طلب license licence permit renewal center centre';

/** Matches either language. Services with more of the words in their name or keywords come first. */
export function searchServices(services: Service[], searchText: string): Service[] {
  const matches = services.filter(service =>
    matchesSearch(`${getNames(service)} ${getDetails(service)}`, searchText),
  );
  return sortBy(
    matches,
    service => -splitWords(searchText).filter(word => matchesSearch(getNames(service), word)).length,
  );
}

function getNames({ nameAr, nameEn, keywordsAr, keywordsEn, code }: Service): string {
  return [nameAr, nameEn, keywordsAr, keywordsEn, code].join(' ');
}

function getDetails({ descriptionAr, descriptionEn, fields }: Service): string {
  const clubs = fields.find(({ key }) => key === 'club')?.options ?? [];
  const clubNames = clubs.flatMap(({ labelAr, labelEn }) => [labelAr, labelEn]);
  return [descriptionAr, descriptionEn, ...clubNames, GENERIC_WORDS].join(' ');
}
