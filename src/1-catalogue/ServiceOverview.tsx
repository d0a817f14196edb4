import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Service } from '../api/types';
import { CardList } from '../components/Card';
import { Chip } from '../components/Chip';
import { FactCard } from '../components/FactCard';
import { Hint } from '../components/Notice';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { localize } from '../i18n';
import { formatFee, parseDirhams } from '../i18n/numbers';

import { describeAcceptedFiles } from './catalogue';

export function ServiceOverview({ service }: { service: Service }): ReactElement {
  const { t } = useTranslation();
  const { feeQar, processingDays, validityMonths } = service;
  return (
    <>
      <Text variant="title">{localize(service, 'name')}</Text>
      <Text color="textSecondary">{localize(service, 'description')}</Text>
      <FactCard
        facts={[
          { label: t('catalogue.fee'), value: formatFee(feeQar) },
          { label: t('catalogue.decisionIn'), value: t('catalogue.workingDays', { count: processingDays }) },
          {
            label: t('catalogue.validFor'),
            value: validityMonths ? t('catalogue.months', { count: validityMonths }) : t('common.noExpiry'),
          },
        ]}
      />
      {service.requiredDocs.length > 0 && (
        <Section title={t('catalogue.requirements')}>
          <CardList>
            {service.requiredDocs.map(slot => (
              <Row
                key={slot.key}
                icon="document-text-outline"
                title={localize(slot, 'label')}
                subtitle={describeAcceptedFiles(slot)}
                trailing={!slot.required && <Chip label={t('common.optional')} />}
              />
            ))}
          </CardList>
        </Section>
      )}
      {parseDirhams(feeQar) > 0 && <Hint text={t('catalogue.payAfterApproval')} />}
    </>
  );
}
