import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Application } from '../api/types';
import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { localize } from '../i18n';
import { isolateText } from '../i18n/text';
import { SPACING } from '../theme';

/** The reviewer's note on a returned application, and each flagged field and document. */
export function CorrectionNotice({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const { flags, reviewerNote } = application;
  return (
    <Notice
      tone="warning"
      title={
        flags.length > 0
          ? t('applications.corrections.title', { count: flags.length })
          : t('applications.notices.returned')
      }
      message={reviewerNote ? isolateText(reviewerNote) : undefined}
    >
      {flags.map(flag => (
        <View key={`${flag.target}.${flag.key}`} accessible style={styles.flag}>
          <View style={styles.icon}>
            <Icon
              name={flag.changed ? 'checkmark-circle' : 'flag'}
              size={18}
              color={flag.changed ? 'success' : 'warning'}
            />
          </View>
          <View style={styles.texts}>
            <Text variant="label">
              {localize(flag, 'label')}
              {flag.changed && ` · ${t('applications.corrections.changed')}`}
            </Text>
            {flag.comment ? <Text>{isolateText(flag.comment)}</Text> : null}
          </View>
        </View>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  icon: { paddingTop: SPACING.xs },
  texts: { flex: 1 },
});
