import type { components } from './schema';

export type Schemas = components['schemas'];

export type Language = Schemas['Language'];
export type ProviderName = Schemas['SignInRequest']['provider'];
export type TokenPair = Schemas['TokenPair'];
export type User = Schemas['UserResponse'];

export type Department = Schemas['DepartmentResponse'];
export type Service = Schemas['ServiceResponse'];
export type ServiceDefinition = Schemas['ServiceDefinition'];
export type FieldDef = Schemas['FieldDef'];
export type DocDef = Schemas['DocDef'];

export type Application = Schemas['ApplicationResponse'];
export type ApplicationFilter = Schemas['ApplicationFilter'];
export type ApplicationStatus = Schemas['ApplicationStatus'];
export type ApplicationSummary = Schemas['ApplicationSummary'];
export type ApplicationDocument = Schemas['DocumentResponse'];
export type ReusableDocument = Schemas['ReusableDocument'];
export type FormValues = Schemas['UpdateValuesRequest']['values'];
export type StatusEvent = Schemas['StatusEventResponse'];

export type Licence = Schemas['LicenceResponse'];
export type Review = Schemas['ReviewResponse'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
