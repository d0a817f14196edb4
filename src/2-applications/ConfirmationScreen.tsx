import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApplicationQuery } from '../api/applications';
import { Card } from '../components/Card';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { Text } from '../components/Text';
import { useOpenTab } from '../components/useOpenTab';
import type { ScreenProps } from '../navigation/routes';
import { SPACING } from '../theme';

import { describeExpectedDecision } from './describeProgress';

export function ConfirmationScreen({ navigation, route }: ScreenProps<'Confirmation'>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useApplicationQuery(route.params.applicationId);

  return (
    <Screen
      leading={<View />}
      actions={[
        { label: t('common.tabs.Home'), variant: 'secondary', onPress: () => openTab('Home') },
        {
          label: t('applications.trackRequest'),
          onPress: () => navigation.replace('RequestDetail', route.params),
        },
      ]}
    >
      <QueryView query={query} skeleton="result">
        {({ reference, expectedDecisionDate }) => (
          <StateView
            icon="checkmark"
            tone="success"
            title={t('applications.submittedTitle')}
            message={`${describeExpectedDecision(expectedDecisionDate)}.\n${t('applications.outcomeChannels')}`}
          >
            <Card accessible style={styles.reference}>
              <Text variant="caption" color="textSecondary" isCentered>
                {t('applications.yourReference')}
              </Text>
              <Text variant="code" isCentered selectable>
                {reference}
              </Text>
            </Card>
          </StateView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  reference: { marginTop: SPACING.sm, gap: 0 },
});
