import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';

import type { ApiClient } from '../api/ApiClient';
import { ApiError, hasErrorCode, isTransientError } from '../api/ApiError';
import type { Application, FormValues } from '../api/types';

import type { Draft } from './draft';
import type { DraftStore } from './DraftStore';
import { ObservableMap } from './ObservableMap';
import { SerialQueue } from './SerialQueue';

/** Sends drafts' values to the server, one request at a time per draft. */
export class DraftSynchronizer {
  /** The error of each draft whose last synchronization failed. */
  readonly errors = new ObservableMap<unknown>();
  private readonly requestQueue = new SerialQueue();

  constructor(
    private readonly api: ApiClient,
    private readonly store: DraftStore,
    private readonly onApplicationChange: (application: Application) => void,
  ) {}

  /** Resolves to the server's version once it holds the current values. */
  synchronizeDraft(draftId: string): Promise<number> {
    return this.requestQueue.enqueue(draftId, async () => {
      try {
        const version = await this.sendChanges(draftId);
        this.errors.delete(draftId);
        return version;
      } catch (error) {
        this.errors.set(draftId, error);
        throw error;
      }
    });
  }

  /** Resolves a conflict in favour of this device. A new failure is recorded in `errors`. */
  async overwriteVersion(draftId: string, serverVersion: number): Promise<void> {
    this.errors.delete(draftId);
    await this.store.updateDraft(draftId, () => ({ baseVersion: serverVersion }));
    await this.synchronizeDraft(draftId).catch(noop);
  }

  /** Synchronizes and submits the draft, then deletes the working copy. */
  async submitDraft(draftId: string): Promise<Application> {
    const version = await this.synchronizeDraft(draftId);
    try {
      const application = await this.api.request('post', '/applications/{application_id}/submit', {
        path: { application_id: draftId },
        body: { version },
      });
      await this.store.removeDraft(draftId);
      return application;
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) {
        // These values are no longer the server's, so the user must choose between the two.
        await this.store.updateDraft(draftId, () => ({ hasUnsentValues: true }));
        this.errors.set(draftId, error);
      }
      throw error;
    }
  }

  /** If another device has submitted or withdrawn the application, its changes stay but are no draft. */
  async recordStatusConflict(draftId: string, error: unknown): Promise<void> {
    if (hasErrorCode(error, 'invalid_status')) {
      await this.store.updateDraft(draftId, () => ({ isResubmission: true }));
    }
  }

  private async sendChanges(draftId: string): Promise<number> {
    const draft = this.store.drafts.get(draftId);
    if (!draft) {
      throw new ApiError(404, { code: 'not_found', message: `draftId=${draftId} is not on this device` });
    }
    if (draft.baseVersion !== null && !draft.hasUnsentValues) {
      return draft.baseVersion;
    }
    const sentValues = draft.unconfirmedValues ?? draft.values;
    await this.store.updateDraft(draftId, () => ({ unconfirmedValues: sentValues }));
    try {
      const application = await this.sendValues(draft, sentValues);
      await this.store.updateDraft(draftId, ({ values }) => ({
        baseVersion: application.version,
        unconfirmedValues: null,
        hasUnsentValues: !isEqual(values, sentValues),
      }));
      this.onApplicationChange(application);
    } catch (error) {
      await this.recordStatusConflict(draftId, error);
      if (!isTransientError(error)) {
        await this.store.updateDraft(draftId, () => ({ unconfirmedValues: null }));
      }
      throw error;
    }
    return this.sendChanges(draftId);
  }

  private sendValues({ id, serviceId, baseVersion }: Draft, values: FormValues): Promise<Application> {
    return baseVersion === null
      ? this.api.request('post', '/applications', { body: { id, serviceId, values } })
      : this.api.request('put', '/applications/{application_id}/values', {
          path: { application_id: id },
          body: { version: baseVersion, values },
        });
  }
}
