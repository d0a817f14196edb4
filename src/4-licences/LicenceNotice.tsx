import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getApplicationRoute } from '../2-applications/getApplicationRoute';
import { useRenewalMutation } from '../api/licences';
import type { Licence } from '../api/types';
import { ActionBar } from '../components/ActionBar';
import { LinkButton } from '../components/Button';
import { Notice, RequestError } from '../components/Notice';
import { countDaysUntil } from '../i18n/dates';
import { isolateText } from '../i18n/text';
import type { AppNavigation } from '../navigation/routes';
import { SPACING } from '../theme';

/** What the holder must know or do now: the revocation's reason, Renew, or the renewal's progress. */
export function LicenceNotice({ licence }: { licence: Licence }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { status, applicationId } = licence.renewal;

  if (licence.state === 'revoked') {
    return (
      <Notice
        tone="error"
        title={t('licences.revocationTitle')}
        message={isolateText(licence.revocationReason ?? '')}
      />
    );
  }
  if (status === 'available' && licence.validTo) {
    return <RenewalOffer licence={licence} remainingDays={countDaysUntil(licence.validTo)} />;
  }
  if ((status === 'inProgress' || status === 'renewed') && applicationId) {
    return (
      <Notice tone={status === 'renewed' ? 'success' : 'info'} title={t(`licences.renewal.${status}`)}>
        <LinkButton
          label={t('applications.viewRequest')}
          onPress={() => navigation.navigate('RequestDetail', { applicationId })}
          style={styles.link}
        />
      </Notice>
    );
  }
  return null;
}

function RenewalOffer({ licence, remainingDays }: { licence: Licence; remainingDays: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const renewal = useRenewalMutation();

  function startRenewal(): void {
    renewal.mutate(licence.id, {
      onSuccess: ({ id, status }) => navigation.navigate(getApplicationRoute(status), { applicationId: id }),
    });
  }

  return (
    <Notice
      tone="warning"
      title={
        remainingDays > 0
          ? t('licences.expiresIn', { count: remainingDays })
          : t(remainingDays === 0 ? 'licences.expiresToday' : 'licences.hasExpired')
      }
      message={t('licences.renewal.prefilled')}
    >
      <RequestError error={renewal.error} />
      <View style={styles.action}>
        <ActionBar
          actions={[
            {
              label: t(
                licence.renewal.applicationId ? 'licences.renewal.continue' : 'licences.renewal.start',
              ),
              icon: 'refresh-outline',
              isBusy: renewal.isPending,
              requiresConnection: true,
              onPress: startRenewal,
            },
          ]}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -SPACING.md },
  action: { marginTop: SPACING.sm },
});
