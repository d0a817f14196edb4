import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../components/Card';
import { Hint } from '../components/Notice';
import { Row } from '../components/Row';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { updateSettings } from '../store/settings';

import { usePushPermissionQuery, useRequestPushPermissionMutation } from './pushPermission';

/** Gives the reason before the system's permission dialog, once per installation. */
export function PushPermissionSheet(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPending = useAppSelector(state => state.settings.isPushPromptPending);
  const isPermitted = usePushPermissionQuery().data;
  const request = useRequestPushPermissionMutation();

  function closeSheet(): void {
    dispatch(updateSettings({ isPushPromptPending: false }));
  }

  if (!isPending || isPermitted !== false) {
    return null;
  }
  return (
    <Sheet
      title={t('notifications.prompt.title')}
      onClose={closeSheet}
      actions={[
        { label: t('notifications.prompt.decline'), variant: 'neutral', onPress: closeSheet },
        {
          label: t('notifications.prompt.accept'),
          isBusy: request.isPending,
          onPress: () => request.mutate(undefined, { onSettled: closeSheet }),
        },
      ]}
    >
      <Text color="textSecondary">{t('notifications.prompt.message')}</Text>
      <CardList>
        <Row icon="create-outline" tone="warning" title={t('notifications.prompt.returned')} />
        <Row icon="card-outline" tone="info" title={t('notifications.prompt.awaitingPayment')} />
        <Row icon="ribbon-outline" tone="success" title={t('notifications.prompt.issued')} />
      </CardList>
      <Hint text={t('notifications.otherChannels')} />
    </Sheet>
  );
}
