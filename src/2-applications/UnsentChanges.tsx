import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Application } from '../api/types';
import { LinkButton } from '../components/Button';
import { CardList } from '../components/Card';
import { Notice } from '../components/Notice';
import { Row } from '../components/Row';
import { showErrorToast } from '../components/toast';
import { isEditable } from '../drafts/draft';
import { useDraftServices } from '../drafts/DraftsProvider';
import { useDraftSelector } from '../drafts/hooks';
import { isolateText } from '../i18n/text';
import { SPACING } from '../theme';

import { AnswerList } from './AnswerList';
import { listChangedFields } from './answers';
import { getFileIcon } from './documents';

/** What this device changed without sending it, before another device submitted or withdrew `application`. */
export function UnsentChanges({ application }: { application: Application }): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useDraftServices();
  const draft = useDraftSelector(application.id, current => (isEditable(application) ? undefined : current));
  const fields = draft?.hasUnsentValues ? listChangedFields(application, draft.values) : [];
  const attachments = Object.values(draft?.attachments ?? {});

  if (!draft || fields.length + attachments.length === 0) {
    return null;
  }
  return (
    <Notice tone="warning" title={t('applications.unsent.title')} message={t('applications.unsent.message')}>
      <View style={styles.changes}>
        {fields.length > 0 && <AnswerList fields={fields} values={draft.values} />}
        {attachments.length > 0 && (
          <CardList>
            {attachments.map(({ storedName, name, mime }) => (
              <Row key={storedName} icon={getFileIcon(mime)} tone="neutral" title={isolateText(name)} />
            ))}
          </CardList>
        )}
        <LinkButton
          label={t('applications.unsent.discard')}
          onPress={() => store.removeDraft(draft.id).catch(showErrorToast)}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  changes: { gap: SPACING.sm, marginTop: SPACING.sm, marginBottom: -SPACING.sm },
});
