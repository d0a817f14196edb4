// API responses for the app's tests. Their types keep them in step with the OpenAPI document.
import { getSubject } from '../../src/api/applications';
import type {
  Application,
  ApplicationDocument,
  ApplicationSummary,
  FieldDef,
  Licence,
  Schemas,
  Service,
  User,
} from '../../src/api/types';

const TIMESTAMP = '2027-01-10T06:00:00Z';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    role: 'applicant',
    departmentId: null,
    fullName: 'Noora Al-Kuwari',
    idType: 'personal',
    idNumber: '29063400123',
    mobile: '+97433123456',
    mobileVerified: true,
    email: 'noora@example.com',
    language: 'en',
    profileComplete: true,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function createFieldDef(overrides: Partial<FieldDef> = {}): FieldDef {
  return {
    key: 'shop_name',
    labelAr: 'اسم المحل',
    labelEn: 'Shop name',
    type: 'text',
    required: true,
    options: [],
    maxLength: 120,
    minimum: 0,
    maximum: 999,
    pattern: null,
    notBefore: null,
    notInFuture: false,
    notInPast: false,
    startsTerm: false,
    prefill: null,
    parts: [],
    ...overrides,
  };
}

export const SERVICE: Service = {
  id: 'service-1',
  departmentId: 'department-1',
  code: 'PUB-03',
  kind: 'licence',
  nameAr: 'ترخيص مكتبة',
  nameEn: 'Bookshop licence',
  descriptionAr: 'لبيع الكتب.',
  descriptionEn: 'For selling books.',
  keywordsAr: '',
  keywordsEn: '',
  subjectKey: 'shop_name',
  feeQar: '150.00',
  processingDays: 5,
  validityMonths: 12,
  fields: [
    createFieldDef(),
    createFieldDef({ key: 'floor_area', labelAr: 'المساحة', labelEn: 'Floor area', type: 'number' }),
  ],
  requiredDocs: [
    {
      key: 'lease',
      labelAr: 'عقد الإيجار',
      labelEn: 'Lease',
      required: true,
      mimeTypes: ['application/pdf', 'image/jpeg'],
      maxMb: 10,
    },
  ],
};

export const CATALOGUE: Schemas['CatalogueResponse'] = {
  departments: [
    {
      id: 'department-1',
      code: 'PUB',
      nameAr: 'المطبوعات',
      nameEn: 'Publications',
      shortNameAr: 'المطبوعات',
      shortNameEn: 'Publications',
      icon: 'newspaper-outline',
      order: 1,
    },
  ],
  services: [SERVICE],
};

export const DOCUMENT: ApplicationDocument = {
  id: 'document-1',
  docKey: 'lease',
  fileName: 'lease.pdf',
  fileUrl: '/documents/document-1/file',
  mime: 'application/pdf',
  sizeBytes: 2048,
  uploadedAt: TIMESTAMP,
};

export function createApplication(overrides: Partial<Application> = {}): Application {
  return {
    id: 'application-1',
    serviceId: SERVICE.id,
    reference: '2027-000001',
    status: 'submitted',
    version: 1,
    feeQar: null,
    submittedAt: TIMESTAMP,
    decidedAt: null,
    expectedDecisionDate: null,
    updatedAt: TIMESTAMP,
    correctionCount: 0,
    renewedApplicationId: null,
    definition: SERVICE,
    values: { shop_name: 'Msheireb Books', floor_area: '40' },
    documents: [DOCUMENT],
    events: [],
    reviewerNote: null,
    flags: [],
    licence: null,
    ...overrides,
  };
}

export function summarizeApplication(application: Application): ApplicationSummary {
  const { nameAr, nameEn } = application.definition;
  return {
    ...application,
    serviceNameAr: nameAr,
    serviceNameEn: nameEn,
    subject: getSubject(application.definition, application.values),
    memberName:
      application.definition.kind === 'membership'
        ? getSubject(application.definition, application.values)
        : null,
    licenceValidTo: null,
  };
}

export function createLicence(overrides: Partial<Licence> = {}): Licence {
  return {
    id: 'licence-1',
    applicationId: 'application-1',
    number: 'PUB-2027-000001',
    holderName: 'Noora Al-Kuwari',
    serviceNameAr: SERVICE.nameAr,
    serviceNameEn: SERVICE.nameEn,
    subject: 'Msheireb Books',
    clubNameAr: null,
    clubNameEn: null,
    issuedAt: TIMESTAMP,
    validFrom: '2027-01-10',
    validTo: '2028-01-09',
    state: 'valid',
    renewable: true,
    renewal: { status: 'tooEarly', opensOn: '2027-11-10', applicationId: null },
    revokedAt: null,
    revocationReason: null,
    verifyCode: 'K7QM-2XRD-94TB-HC6W',
    verifyUrl: 'https://api.test/verify/K7QM-2XRD-94TB-HC6W',
    pdfUrl: '/licences/licence-1/pdf',
    paidQar: '150.00',
    receiptUrl: '/payments/payment-1/receipt',
    ...overrides,
  };
}
