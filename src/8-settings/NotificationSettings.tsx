import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePushPermissionQuery, useRequestPushPermissionMutation } from '../7-notifications/pushPermission';
import { usePreferencesQuery, useUpdatePreferencesMutation } from '../api/notifications';
import { useIsOnline } from '../api/useIsOnline';
import { Button } from '../components/Button';
import { CardList } from '../components/Card';
import { Hint, RequestError } from '../components/Notice';
import { Section } from '../components/Section';
import { SwitchRow } from '../components/SwitchRow';
import { showErrorToast } from '../components/toast';
import { useAdapters } from '../platform/AdaptersContext';

const PREFERENCE_NAMES = ['pushEnabled', 'expiryRemindersEnabled'] as const;

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = usePreferencesQuery();
  const update = useUpdatePreferencesMutation();
  const preferences = update.isPending ? update.variables : query.data;

  return (
    <Section title={t('settings.notifications')}>
      <CardList>
        {PREFERENCE_NAMES.map(name => (
          <SwitchRow
            key={name}
            title={t(`settings.${name}.title`)}
            subtitle={t(`settings.${name}.detail`)}
            isOn={preferences?.[name]}
            isDisabled={!isOnline || update.isPending}
            onChange={isOn =>
              preferences && update.mutate({ ...preferences, [name]: isOn }, { onError: showErrorToast })
            }
          />
        ))}
      </CardList>
      {!preferences && <RequestError error={query.error} />}
      {preferences?.pushEnabled && <PermissionButton />}
      <Hint text={t(isOnline ? 'notifications.otherChannels' : 'common.connectionRequired')} />
    </Section>
  );
}

/** After a denial the system shows no dialog again, so only its settings can grant the permission. */
function PermissionButton(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  const isPermitted = usePushPermissionQuery().data;
  const request = useRequestPushPermissionMutation();
  if (isPermitted !== false) {
    return null;
  }
  return request.data === false ? (
    <>
      <Hint icon="notifications-off-outline" color="warning" text={t('settings.pushDenied')} />
      <Button label={t('common.openSettings')} variant="secondary" onPress={permissions.openSettings} />
    </>
  ) : (
    <Button
      label={t('settings.allowPush')}
      icon="notifications-outline"
      variant="secondary"
      onPress={() => request.mutate(undefined, { onError: showErrorToast })}
    />
  );
}
