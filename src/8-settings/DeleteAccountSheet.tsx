import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../components/Card';
import { RequestError } from '../components/Notice';
import { Row } from '../components/Row';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';

import { useDeleteAccountMutation } from './sessionMutations';

const CONSEQUENCES = [
  { key: 'erased', icon: 'trash-outline', tone: 'error' },
  { key: 'withdrawn', icon: 'arrow-undo-outline', tone: 'warning' },
  { key: 'kept', icon: 'archive-outline', tone: 'neutral' },
] as const;

export function DeleteAccountSheet({ userId, onClose }: { userId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteAccountMutation(userId);
  return (
    <Sheet
      title={t('settings.deletion.title')}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), variant: 'neutral', onPress: onClose },
        {
          label: t('settings.deletion.action'),
          variant: 'destructive',
          isBusy: deletion.isPending,
          requiresConnection: true,
          onPress: deletion.mutate,
        },
      ]}
    >
      <Text color="textSecondary">{t('settings.deletion.message')}</Text>
      <RequestError error={deletion.error} />
      <CardList>
        {CONSEQUENCES.map(({ key, icon, tone }) => (
          <Row
            key={key}
            icon={icon}
            tone={tone}
            title={t(`settings.deletion.${key}.title`)}
            subtitle={t(`settings.deletion.${key}.detail`)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
