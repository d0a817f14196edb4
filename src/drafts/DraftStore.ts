import type { FileStorage } from '../platform/adapters';
import { getUserDirectory } from '../platform/userDirectory';

import { type Draft, parseDraft } from './draft';
import { ObservableMap } from './ObservableMap';
import { SerialQueue } from './SerialQueue';

const DRAFT_FILE_NAME = 'draft.json';

/** One user's drafts: in memory at once, and on disk in one directory per draft. */
export class DraftStore {
  readonly drafts = new ObservableMap<Draft>();
  private readonly writtenDrafts = new WeakSet<Draft>();
  private readonly writeQueue = new SerialQueue();
  private readonly directory: string;

  constructor(
    private readonly fileStorage: FileStorage,
    userId: string,
  ) {
    this.directory = `${getUserDirectory(userId)}/drafts`;
  }

  async loadDrafts(): Promise<void> {
    for (const draftId of await this.fileStorage.listDirectory(this.directory)) {
      const text = await this.fileStorage.readText(this.getFilePath(draftId, DRAFT_FILE_NAME));
      const draft = text === null ? null : parseDraft(text);
      if (draft) {
        this.drafts.set(draftId, draft);
      }
    }
  }

  getFilePath(draftId: string, fileName: string): string {
    return `${this.directory}/${draftId}/${fileName}`;
  }

  /** Holds a new draft in memory only, so that a form that is opened and left stores nothing. */
  openDraft(draft: Draft): void {
    this.drafts.set(draft.id, draft);
  }

  /** Applies the changes to the current draft, and resolves when they are on disk. */
  async updateDraft(draftId: string, getChanges: (draft: Draft) => Partial<Draft>): Promise<void> {
    const draft = this.drafts.get(draftId);
    if (draft) {
      await this.saveDraft({ ...draft, ...getChanges(draft) });
    }
  }

  saveDraft(draft: Draft): Promise<void> {
    this.drafts.set(draft.id, draft);
    return this.writeQueue.enqueue(draft.id, () => this.writeLatestDraft(draft.id));
  }

  removeDraft(draftId: string): Promise<void> {
    this.drafts.delete(draftId);
    return this.writeQueue.enqueue(draftId, () => this.fileStorage.remove(`${this.directory}/${draftId}`));
  }

  async removeAllDrafts(): Promise<void> {
    await Promise.all(Object.keys(this.drafts.getEntries()).map(draftId => this.removeDraft(draftId)));
  }

  waitForWrites(): Promise<void> {
    return this.writeQueue.waitUntilIdle();
  }

  /** Keystrokes that arrive during one write share the next. */
  private async writeLatestDraft(draftId: string): Promise<void> {
    const draft = this.drafts.get(draftId);
    if (draft && !this.writtenDrafts.has(draft)) {
      await this.fileStorage.writeText(this.getFilePath(draftId, DRAFT_FILE_NAME), JSON.stringify(draft));
      this.writtenDrafts.add(draft);
    }
  }
}
