import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type Membership, useMembershipsQuery, useRenewalMutation } from '../../api/licences';
import { CardList } from '../../components/Card';
import { RequestError } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { StateView } from '../../components/StateView';
import { localize } from '../../i18n';
import { isolateText } from '../../i18n/text';
import type { AppNavigation } from '../../navigation/routes';
import { useColors } from '../../theme';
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
    const { id, licenceId, memberName, renewalOpen, validTo } = membership;
    return (
      <Row
        key={id}
        icon={renewalOpen ? 'refresh-outline' : 'time-outline'}
        tone={renewalOpen ? 'brand' : 'neutral'}
        title={isolateText(memberName)}
        subtitle={`${localize(membership, 'clubName')} · ${describeExpiry(validTo)}`}
        trailing={
          renewal.isPending &&
          renewal.variables === licenceId && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          )
        }
        onPress={() => !renewal.isPending && startRenewal(licenceId)}
      />
    );
  }

  return (
    <Sheet title={t('applications.membership.renewalTitle')} onClose={onClose}>
      <RequestError error={renewal.error} />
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
