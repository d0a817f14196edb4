import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionCountsQuery } from '../api/applications';
import { CardList } from '../components/Card';
import { Row } from '../components/Row';
import { useOpenTab } from '../components/useOpenTab';

export function RenewalReminder(): ReactElement | null {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const count = useActionCountsQuery().data?.renewalDueCount;

  return count ? (
    <CardList>
      <Row
        icon="refresh-outline"
        tone="warning"
        title={t('home.toRenew', { count })}
        onPress={() => openTab('MyLicences', { filter: 'renewalDue' })}
      />
    </CardList>
  ) : null;
}
