import type { Application, FormValues } from '../api/types';

export const DRAFT_FORMAT_VERSION = 1;

/** A picked file that the server does not have yet. */
export interface Attachment {
  /** The name of the copy in the draft's directory. */
  storedName: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** The device's working copy of an application in Draft or Returned. This is the stored format. */
export interface Draft {
  formatVersion: typeof DRAFT_FORMAT_VERSION;
  id: string;
  serviceId: string;
  /** The application has left Draft, so the server's lists show it. */
  isResubmission: boolean;
  values: FormValues;
  /** The server's version that `values` builds on; null until the server has the application. */
  baseVersion: number | null;
  hasUnsentValues: boolean;
  /** Values of a save without a response. The server may have stored them, so they are repeated first. */
  unconfirmedValues: FormValues | null;
  /** Keyed by the document slot. */
  attachments: Record<string, Attachment>;
  savedAt: string;
}

export function createDraft(id: string, serviceId: string, values: FormValues): Draft {
  return {
    formatVersion: DRAFT_FORMAT_VERSION,
    id,
    serviceId,
    isResubmission: false,
    values,
    baseVersion: null,
    hasUnsentValues: false,
    unconfirmedValues: null,
    attachments: {},
    savedAt: new Date().toISOString(),
  };
}

/** Returns a working copy with the server's values. */
export function copyApplication(application: Application, attachments: Draft['attachments'] = {}): Draft {
  return {
    ...createDraft(application.id, application.serviceId, application.values),
    isResubmission: application.status === 'returned',
    baseVersion: application.version,
    attachments,
    savedAt: application.updatedAt,
  };
}

export function hasUnsentChanges(draft: Draft): boolean {
  return draft.hasUnsentValues || Object.keys(draft.attachments).length > 0;
}

export function isEditable(application: Pick<Application, 'status'>): boolean {
  return application.status === 'draft' || application.status === 'returned';
}

/** Returns null for a damaged file or a later release's format. The caller leaves such a file in place. */
export function parseDraft(text: string): Draft | null {
  try {
    const draft: Draft = JSON.parse(text);
    return draft.formatVersion === DRAFT_FORMAT_VERSION ? draft : null;
  } catch {
    return null;
  }
}
