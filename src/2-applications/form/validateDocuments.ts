import type { ApplicationDocument, DocDef } from '../../api/types';
import type { Draft } from '../../drafts/draft';

/** Returns an error code for each slot that is empty though required, or whose file is not uploaded yet. */
export function validateDocuments(
  slots: DocDef[],
  documents: ApplicationDocument[],
  draft: Draft | undefined,
): Record<string, string> {
  const errorCodes: Record<string, string> = {};
  for (const { key, required } of slots) {
    if (draft?.attachments[key]) {
      errorCodes[`documents.${key}`] = 'upload_pending';
    } else if (required && !documents.some(({ docKey }) => docKey === key)) {
      errorCodes[`documents.${key}`] = 'required';
    }
  }
  return errorCodes;
}
