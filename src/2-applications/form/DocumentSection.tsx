import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReusableDocumentsQuery } from '../../api/documents';
import type { ApplicationDocument, DocDef } from '../../api/types';
import { Section } from '../../components/Section';
import type { Draft } from '../../drafts/draft';

import { DocumentSlot } from './DocumentSlot';
import { FlaggedItem } from './FlaggedItem';
import type { Corrections } from './useCorrections';

interface DocumentSectionProps {
  draft: Pick<Draft, 'id' | 'serviceId'>;
  slots: DocDef[];
  documents: ApplicationDocument[];
  corrections: Corrections;
}

export function DocumentSection({
  draft,
  slots,
  documents,
  corrections,
}: DocumentSectionProps): ReactElement {
  const { t } = useTranslation();
  const reusableDocuments = useReusableDocumentsQuery(draft.serviceId, draft.id).data ?? [];
  return (
    <Section title={t('applications.documents')}>
      {slots.map(slot => {
        const itemProps = corrections.getItemProps('document', slot.key);
        return (
          <FlaggedItem key={slot.key} {...itemProps}>
            <DocumentSlot
              draftId={draft.id}
              definition={slot}
              flag={itemProps.flag}
              uploaded={documents.find(({ docKey }) => docKey === slot.key)}
              reusableDocuments={reusableDocuments.filter(({ docKey }) => docKey === slot.key)}
            />
          </FlaggedItem>
        );
      })}
    </Section>
  );
}
