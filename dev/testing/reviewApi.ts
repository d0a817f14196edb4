import type { QueueItem, ReplyTemplate } from '../../src/api/review';
import type { Review } from '../../src/api/types';

import { FakeApi } from './FakeApi';
import { createApplication, createUser, SERVICE } from './fixtures';

export const REVIEWER = createUser({ id: 'reviewer-1', role: 'reviewer', fullName: 'Maryam Al-Sulaiti' });
export const COLLEAGUE_ASSIGNMENT = { reviewerId: 'reviewer-2', reviewerName: 'Saad Al-Kaabi' };
export const TEMPLATE: ReplyTemplate = {
  id: 'template-1',
  textAr: 'الصورة غير واضحة.',
  textEn: 'The scan is blurred.',
};

/** Adds the review endpoints for one application, which is assigned to `REVIEWER`. */
export class FakeReviewApi extends FakeApi {
  templates = [TEMPLATE];
  review: Review = {
    ...createApplication({ status: 'underReview' }),
    applicant: createUser() as Review['applicant'],
    reviewerId: REVIEWER.id,
    reviewerName: REVIEWER.fullName,
    dueInDays: 3,
    lastSubmittedAt: '2027-01-10T06:00:00Z',
    resubmission: null,
    reassignments: [],
    renewedLicence: null,
    overlappingMemberships: [],
  };

  constructor() {
    super(REVIEWER);
    this.addRoute('get', '/review/queue', () => [200, { items: [this.createQueueItem()], nextCursor: null }]);
    this.addRoute('get', '/review/queue/counts', () => [
      200,
      { waitingCount: 14, overdueCount: 2, decidedTodayCount: 37 },
    ]);
    this.addRoute('get', '/review/reply-templates', () => [200, this.templates]);
    this.addRoute('get', '/review/applications/*', () => [200, this.review]);
    this.addRoute('post', '/review/applications/*/open', () => [200, this.review]);
    this.addRoute('post', '/review/applications/*/return', () => {
      this.updateReview({ status: 'returned' });
      return [200, { ...this.review, nextApplicationId: null }];
    });
  }

  updateReview(overrides: Partial<Review>): void {
    this.review = { ...this.review, ...overrides };
  }

  createQueueItem(overrides: Partial<QueueItem> = {}): QueueItem {
    return {
      ...this.review,
      serviceNameAr: SERVICE.nameAr,
      serviceNameEn: SERVICE.nameEn,
      applicantName: this.review.applicant.fullName,
      memberName: null,
      ...overrides,
    };
  }
}
