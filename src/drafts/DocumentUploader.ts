import { v4 as createUuid } from 'uuid';

import type { ApiClient } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import type { ApplicationDocument } from '../api/types';
import type { FileStorage, PickedFile } from '../platform/adapters';

import type { Attachment } from './draft';
import type { DraftStore } from './DraftStore';
import type { DraftSynchronizer } from './DraftSynchronizer';
import { ObservableMap, omitKey } from './ObservableMap';

export interface Slot {
  draftId: string;
  docKey: string;
}

export type Upload =
  | { state: 'uploading'; progress: number; abortController: AbortController }
  /** The attachment is kept for a retry. */
  | { state: 'failed'; error: unknown }
  /** The file itself is unacceptable, so the attachment is discarded. */
  | { state: 'refused'; error: unknown };

export function getSlotId({ draftId, docKey }: Slot): string {
  return `${draftId}/${docKey}`;
}

/** Keeps each picked file with its draft until the server has it. Uploads fail and retry independently. */
export class DocumentUploader {
  readonly uploads = new ObservableMap<Upload>();

  constructor(
    private readonly api: ApiClient,
    private readonly fileStorage: FileStorage,
    private readonly store: DraftStore,
    private readonly synchronizer: DraftSynchronizer,
    private readonly onSlotChange: (slot: Slot, document: ApplicationDocument | null) => void,
  ) {}

  /** Copies `file` into the draft, because a picker's file is temporary. */
  async attachFile(slot: Slot, { uri, name, mime, sizeBytes }: PickedFile): Promise<void> {
    const attachment: Attachment = { storedName: createUuid(), name, mime, sizeBytes };
    await this.fileStorage.importFile(uri, this.store.getFilePath(slot.draftId, attachment.storedName));
    await this.discardAttachment(slot);
    await this.store.updateDraft(slot.draftId, draft => ({
      attachments: { ...draft.attachments, [slot.docKey]: attachment },
      savedAt: new Date().toISOString(),
    }));
  }

  /** Never rejects; the outcome is in `uploads`. */
  async uploadAttachment(slot: Slot): Promise<void> {
    const slotId = getSlotId(slot);
    const attachment = this.getAttachment(slot);
    if (!attachment || this.uploads.get(slotId)?.state === 'uploading') {
      return;
    }
    const abortController = new AbortController();
    const isCurrent = (): boolean => this.getAttachment(slot) === attachment;
    const setProgress = (progress: number): void => {
      if (isCurrent() && !abortController.signal.aborted) {
        this.uploads.set(slotId, { state: 'uploading', progress, abortController });
      }
    };
    setProgress(0);
    try {
      this.onSlotChange(slot, await this.sendFile(slot, attachment, abortController, setProgress));
      if (isCurrent()) {
        await this.discardAttachment(slot);
      }
    } catch (error) {
      // axios throttles progress events, so one can still arrive after the failure.
      abortController.abort();
      if (isCurrent()) {
        await this.recordFailure(slot, error);
      }
    }
  }

  /** Cancels the slot's upload and deletes its picked file. A document on the server stays. */
  async discardAttachment(slot: Slot): Promise<void> {
    const attachment = this.getAttachment(slot);
    const upload = this.uploads.get(getSlotId(slot));
    this.uploads.delete(getSlotId(slot));
    if (upload?.state === 'uploading') {
      upload.abortController.abort();
    }
    if (attachment) {
      await this.store.updateDraft(slot.draftId, draft => ({
        attachments: omitKey(draft.attachments, slot.docKey),
      }));
      await this.fileStorage.remove(this.store.getFilePath(slot.draftId, attachment.storedName));
    }
  }

  /** Fills the slot with a copy of a document that the user uploaded for another application. */
  async reuseDocument(slot: Slot, sourceDocumentId: string): Promise<void> {
    await this.synchronizer.synchronizeDraft(slot.draftId);
    const copy = await this.api.request('put', '/applications/{application_id}/documents/{doc_key}', {
      path: { application_id: slot.draftId, doc_key: slot.docKey },
      body: { sourceDocumentId },
    });
    this.onSlotChange(slot, copy);
  }

  async removeDocument(slot: Slot): Promise<void> {
    await this.api.request('delete', '/applications/{application_id}/documents/{doc_key}', {
      path: { application_id: slot.draftId, doc_key: slot.docKey },
    });
    this.onSlotChange(slot, null);
  }

  private getAttachment({ draftId, docKey }: Slot): Attachment | undefined {
    return this.store.drafts.get(draftId)?.attachments[docKey];
  }

  private async sendFile(
    { draftId, docKey }: Slot,
    { storedName, name, mime, sizeBytes }: Attachment,
    abortController: AbortController,
    onProgress: (progress: number) => void,
  ): Promise<ApplicationDocument> {
    if (this.store.drafts.get(draftId)?.baseVersion === null) {
      await this.synchronizer.synchronizeDraft(draftId);
    }
    const uri = await this.fileStorage.getUri(this.store.getFilePath(draftId, storedName));
    if (uri === null) {
      throw new Error(`attachment storedName=${storedName} of draftId=${draftId} is missing`);
    }
    return this.api.uploadFile('/applications/{application_id}/documents', {
      path: { application_id: draftId },
      fields: { docKey, mime, size: String(sizeBytes) },
      file: { uri, name, mime },
      abortController,
      onProgress,
    });
  }

  private async recordFailure(slot: Slot, error: unknown): Promise<void> {
    await this.synchronizer.recordStatusConflict(slot.draftId, error);
    const isFileRefused = error instanceof ApiError && (error.status === 413 || error.status === 422);
    if (isFileRefused) {
      await this.discardAttachment(slot);
    }
    this.uploads.set(getSlotId(slot), { state: isFileRefused ? 'refused' : 'failed', error });
  }
}
