import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Application, FieldDef, FormValues, Review, Schemas, Service } from '../../src/api/types';

import { Account, callApi } from './Account';

/** Three fields, one required document and a fee of QAR 150.00. */
export const DEFAULT_SERVICE_CODE = 'PUB-15';
export const SAMPLE_PDF_PATH = path.join(__dirname, '../files/lease.pdf');
export const SAMPLE_PHOTO_PATH = path.join(__dirname, '../files/photo.jpg');
export const NEXT_YEAR = new Date().getFullYear() + 1;
export const RETURN_NOTE = 'The last page of the lease is missing.';

type TargetStatus =
  'draft' | 'submitted' | 'underReview' | 'returned' | 'awaitingPayment' | 'issued' | 'rejected';

interface ApplicationOptions {
  /** Replace the sample values of the same keys. */
  values?: FormValues;
  /** What the reviewer flags when `status` is `returned`. */
  flags?: Omit<Schemas['FlagRequest'], 'templateId'>[];
}

export async function getService(serviceCode: string): Promise<Service> {
  const { services } = await callApi<Schemas['CatalogueResponse']>('GET', '/catalogue');
  const service = services.find(({ code }) => code === serviceCode);
  if (!service) {
    throw new Error(`catalogue has no service with code=${serviceCode}`);
  }
  return service;
}

/** Creates a draft with valid values and no documents. */
export async function createDraft(
  applicant: Account,
  serviceCode = DEFAULT_SERVICE_CODE,
  overrides: FormValues = {},
): Promise<Application> {
  const service = await getService(serviceCode);
  const values = {
    ...Object.fromEntries(service.fields.map(field => [field.key, createSampleValue(field)])),
    ...overrides,
  };
  return applicant.request('POST', '/applications', { id: randomUUID(), serviceId: service.id, values });
}

/** Creates a complete application, and takes it to `status` through the API. */
export async function createApplication(
  applicant: Account,
  status: TargetStatus,
  serviceCode = DEFAULT_SERVICE_CODE,
  { values, flags }: ApplicationOptions = {},
): Promise<Application> {
  const draft = await createDraft(applicant, serviceCode, values);
  await uploadDocuments(applicant, draft);
  if (status !== 'draft') {
    await applicant.request('POST', `/applications/${draft.id}/submit`, { version: draft.version });
  }
  if (status !== 'draft' && status !== 'submitted') {
    await reviewApplication(draft, status, flags);
  }
  if (status === 'issued') {
    const { pageUrl } = await applicant.request<Schemas['CheckoutResponse']>(
      'POST',
      `/applications/${draft.id}/payments`,
    );
    await fetch(pageUrl, { method: 'POST', body: new URLSearchParams({ outcome: 'pay' }) });
  }
  return applicant.request('GET', `/applications/${draft.id}`);
}

/** Creates an application for a child's membership of Al Sadd. */
export function createMembership(
  applicant: Account,
  status: TargetStatus,
  memberName = 'Jassim Al-Thani',
): Promise<Application> {
  return createApplication(applicant, status, 'CLB-01', {
    values: {
      club: 'al_sadd',
      member_name: memberName,
      member_id_number: '31563400111',
      birth_date: '2015-05-20',
    },
  });
}

async function uploadDocuments(applicant: Account, { id, definition }: Application): Promise<void> {
  for (const slot of definition.requiredDocs) {
    const filePath = slot.mimeTypes.includes('application/pdf') ? SAMPLE_PDF_PATH : SAMPLE_PHOTO_PATH;
    const form = new FormData();
    form.append('docKey', slot.key);
    form.append('file', new Blob([readFileSync(filePath)]), path.basename(filePath));
    await applicant.request('POST', `/applications/${id}/documents`, form);
  }
}

async function reviewApplication(
  { id, definition }: Application,
  status: TargetStatus,
  flags: ApplicationOptions['flags'],
): Promise<void> {
  const reviewer = await Account.signInReviewer(definition.code.slice(0, 3));
  const reviewPath = `/review/applications/${id}`;
  const { version } = await reviewer.request<Review>('POST', `${reviewPath}/open`);
  if (status === 'returned' || status === 'rejected') {
    await reviewer.request('POST', `${reviewPath}/${status === 'returned' ? 'return' : 'reject'}`, {
      version,
      note: RETURN_NOTE,
      flags,
    });
  } else if (status !== 'underReview') {
    await reviewer.request('POST', `${reviewPath}/approve`, { version });
  }
}

function createSampleValue(field: FieldDef): string | Record<string, string> | undefined {
  const sampleValues = {
    text: 'Corniche Copy Centre',
    number: String(field.minimum + 3),
    date: `${NEXT_YEAR}-03-04`,
    select: field.options[0]?.key,
    address: { zone: '55', street: '840', building: '12' },
  };
  return sampleValues[field.type];
}
