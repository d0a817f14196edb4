import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useReplyTemplatesQuery } from '../../api/review';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import type { FormData } from '../../components/form/useConfiguredForm';
import { Text } from '../../components/Text';
import { localize } from '../../i18n';
import { SPACING, useColors } from '../../theme';

import { useFormatComment } from './comments';

/** Sets `values.templateId` of the enclosing form. */
export function TemplatePicker(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const form = useFormContext<FormData>();
  const templateId = useWatch<FormData>({ name: 'values.templateId' });
  const { data: templates = [] } = useReplyTemplatesQuery();
  const formatComment = useFormatComment();

  function selectTemplate(id: string): void {
    form.setValue('values.templateId', id);
    form.clearErrors('values.note');
  }

  if (typeof templateId === 'string' && templateId !== '') {
    return (
      <Card style={[styles.selection, { borderColor: colors.accent }]}>
        <View style={styles.selectionTexts}>
          <Text>{formatComment({ templateId, text: '' })}</Text>
          <Text variant="caption" color="textSecondary">
            {t('review.templates.languageHint')}
          </Text>
        </View>
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('review.templates.deselect')}
          onPress={() => selectTemplate('')}
        />
      </Card>
    );
  }
  return templates.length === 0 ? null : (
    <View style={styles.picker}>
      <Text variant="label">{t('review.templates.title')}</Text>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.options}
      >
        {templates.map(template => (
          <Card key={template.id} onPress={() => selectTemplate(template.id)} style={styles.option}>
            <Text variant="caption" numberOfLines={3}>
              {localize(template, 'text')}
            </Text>
          </Card>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  selection: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md, paddingEnd: 0 },
  selectionTexts: { flex: 1, gap: SPACING.xs },
  picker: { gap: SPACING.sm },
  scrollView: { marginHorizontal: -SPACING.screen },
  options: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  option: { width: 220, padding: SPACING.md },
});
