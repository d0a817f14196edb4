import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ReplyTemplate, useDeleteReplyTemplateMutation, useReplyTemplatesQuery } from '../api/review';
import { IconButton } from '../components/Button';
import { Card } from '../components/Card';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { List } from '../components/List';
import { Hint } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { getLanguage, localize } from '../i18n';
import { isolateText } from '../i18n/text';
import { SPACING } from '../theme';

import { TemplateSheet } from './templates/TemplateSheet';

type OpenSheet = { kind: 'edit'; template?: ReplyTemplate } | { kind: 'delete'; template: ReplyTemplate };

export function ReplyTemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useReplyTemplatesQuery();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function renderTemplate(template: ReplyTemplate): ReactElement {
    const isArabic = getLanguage() === 'ar';
    return (
      <Card style={styles.card}>
        <Touchable onPress={() => setOpenSheet({ kind: 'edit', template })} style={styles.texts}>
          <Text>{localize(template, 'text')}</Text>
          <Text variant="caption" color="textSecondary" language={isArabic ? 'en' : 'ar'}>
            {isolateText(isArabic ? template.textEn : template.textAr)}
          </Text>
        </Touchable>
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          label={t('review.templates.deleteItem', { text: localize(template, 'text') })}
          onPress={() => setOpenSheet({ kind: 'delete', template })}
        />
      </Card>
    );
  }

  return (
    <Screen
      title={t('review.templates.title')}
      query={query}
      isScrollable={false}
      actions={[
        {
          label: t('review.templates.add'),
          icon: 'add',
          onPress: () => setOpenSheet({ kind: 'edit' }),
          requiresConnection: true,
        },
      ]}
    >
      <List
        query={query}
        items={query.data}
        renderItem={renderTemplate}
        header={<View>{query.data?.length ? <Hint text={t('review.templates.sharingHint')} /> : null}</View>}
        emptyState={{
          icon: 'chatbox-ellipses-outline',
          title: t('review.templates.emptyTitle'),
          message: t('review.templates.emptyMessage'),
        }}
      />
      {openSheet?.kind === 'edit' && <TemplateSheet template={openSheet.template} onClose={closeSheet} />}
      {openSheet?.kind === 'delete' && (
        <DeleteTemplateSheet id={openSheet.template.id} onClose={closeSheet} />
      )}
    </Screen>
  );
}

function DeleteTemplateSheet({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const mutation = useDeleteReplyTemplateMutation();
  return (
    <ConfirmSheet
      title={t('review.templates.deleteTitle')}
      message={t('review.templates.deleteMessage')}
      action={{
        label: t('review.templates.delete'),
        onPress: () => mutation.mutate(id, { onSuccess: onClose }),
        isBusy: mutation.isPending,
        requiresConnection: true,
      }}
      error={mutation.error}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingEnd: SPACING.xs },
  texts: { flex: 1, gap: SPACING.xs, padding: SPACING.lg, paddingEnd: 0 },
});
