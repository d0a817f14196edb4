import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMinistryQuery } from '../api/content';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { localize } from '../i18n';

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMinistryQuery();
  return (
    <Screen title={t('settings.privacyNotice')} query={query}>
      <QueryView query={query}>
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
    </Screen>
  );
}
