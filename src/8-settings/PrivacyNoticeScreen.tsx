import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMinistryQuery } from '../api/content';
import { Button } from '../components/Button';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { localize } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

export function PrivacyNoticeScreen({ navigation }: ScreenProps<'PrivacyNotice'>): ReactElement {
  const { t } = useTranslation();
  const query = useMinistryQuery();
  return (
    <Screen title={t('settings.privacyNotice')} query={query}>
      <QueryView query={query} skeleton="text">
        {({ privacyNotice }) =>
          privacyNotice.map(section => (
            <Section key={section.titleEn} title={localize(section, 'title')}>
              <Text color="textSecondary" selectable>
                {localize(section, 'body')}
              </Text>
            </Section>
          ))
        }
      </QueryView>
      {query.data && (
        <Button
          label={t('settings.contact')}
          variant="secondary"
          onPress={() => navigation.navigate('Ministry')}
        />
      )}
    </Screen>
  );
}
