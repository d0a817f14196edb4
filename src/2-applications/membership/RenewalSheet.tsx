import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type Membership, useMembershipsQuery, useRenewalMutation } from '../../api/licences';
import { CardList } from '../../components/Card';
import { RequestError } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { StateView } from '../../components/StateView';
import { localize } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { isolateText } from '../../i18n/text';
import type { AppNavigation } from '../../navigation/routes';
import { SPACING, useColors } from '../../theme';
import { describeExpiry } from '../describeProgress';
import { getApplicationRoute } from '../getApplicationRoute';

/** The user's own memberships. Choosing one replaces the form with its renewal, or shows the refusal. */
export function RenewalSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation<AppNavigation>();
  const query = useMembershipsQuery();
  const renewal = useRenewalMutation();

  function startRenewal(licenceId: string): void {
    renewal.mutate(licenceId, {
      onSuccess: ({ id, status }) => {
        onClose();
        navigation.replace(getApplicationRoute(status), { applicationId: id });
      },
    });
  }

  function renderMembership(membership: Membership): ReactElement {
    const { id, licenceId, memberName, renewalOpen, renewalOpensOn, validTo } = membership;
    return (
      <View key={id}>
        <Row
          icon={renewalOpen ? 'refresh-outline' : 'time-outline'}
          tone={renewalOpen ? 'brand' : 'neutral'}
          title={isolateText(memberName)}
          subtitle={`${localize(membership, 'clubName')}\n${renewalOpen ? describeExpiry(validTo) : t('applications.membership.opensOn', { date: formatDate(renewalOpensOn) })}`}
          trailing={
            renewal.isPending &&
            renewal.variables === licenceId && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
            )
          }
          onPress={() => !renewal.isPending && startRenewal(licenceId)}
        />
        {renewal.isError && renewal.variables === licenceId && (
          <View style={styles.error}>
            <RequestError error={renewal.error} />
          </View>
        )}
      </View>
    );
  }

  return (
    <Sheet title={t('applications.membership.renewalTitle')} onClose={onClose}>
      <QueryView query={query} skeleton="rows">
        {memberships =>
          memberships.length > 0 ? (
            <CardList>{memberships.map(renderMembership)}</CardList>
          ) : (
            <StateView
              icon="people-outline"
              title={t('applications.membership.emptyTitle')}
              message={t('applications.membership.emptyMessage')}
              action={{ label: t('applications.membership.register'), onPress: onClose }}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.md },
});
