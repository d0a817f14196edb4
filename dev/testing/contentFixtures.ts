import type { EventItem, NewsItem } from '../../src/api/content';

import type { FakeApi } from './FakeApi';

const NO_IMAGE = { imageId: null, imageUrl: null, thumbnailUrl: null };

export const NEWS_ITEM: NewsItem = {
  ...NO_IMAGE,
  id: 'news-1',
  version: 1,
  titleAr: 'انطلاق الموسم المسرحي',
  titleEn: 'Theatre season opens',
  bodyAr: 'اثنا عشر عرضًا.',
  bodyEn: 'Twelve new plays.',
  publishedAt: '2027-01-09T06:00:00Z',
};

export const EVENT: EventItem = {
  ...NO_IMAGE,
  id: 'event-1',
  version: 1,
  titleAr: 'أمسية العود',
  titleEn: 'Oud evening',
  descriptionAr: 'ثلاثة أجيال من العازفين.',
  descriptionEn: 'Three generations of players.',
  venueAr: 'المسرح الوطني',
  venueEn: 'National Theatre',
  startsAt: '2090-03-04T16:00:00Z',
  endsAt: '2090-03-04T18:00:00Z',
};

export function addContentRoutes(api: FakeApi): void {
  api.addRoute('get', '/home', () => [200, { news: [NEWS_ITEM], events: [EVENT] }]);
  api.addRoute('get', '/news', () => [200, { items: [NEWS_ITEM], nextCursor: null }]);
  api.addRoute('get', '/news/*', () => [200, NEWS_ITEM]);
  api.addRoute('get', '/events', () => [200, { items: [EVENT], nextCursor: null, months: ['2090-03'] }]);
  api.addRoute('get', '/events/*', () => [200, EVENT]);
}
