import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Ministry, useMinistryQuery } from '../api/content';
import { BrandCard } from '../components/BrandCard';
import { CardList } from '../components/Card';
import { Logo } from '../components/Logo';
import { QueryView } from '../components/QueryView';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { showToast } from '../components/toast';
import { isRightToLeft, localize } from '../i18n';
import { isolateLeftToRight } from '../i18n/text';
import { useAdapters } from '../platform/AdaptersContext';
import { SPACING } from '../theme';

export function MinistryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMinistryQuery();
  return (
    <Screen title={t('settings.ministry')} query={query}>
      <QueryView query={query} skeleton="article">
        {ministry => (
          <>
            <BrandCard style={styles.hero}>
              <Logo size={56} color="onBrand" />
              <Text variant="heading" color="onBrand" isCentered>
                {localize(ministry, 'name')}
              </Text>
            </BrandCard>
            <Text selectable>{localize(ministry, 'about')}</Text>
            <ContactDetails ministry={ministry} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ContactDetails({ ministry }: { ministry: Ministry }): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { phone, email, website } = ministry;
  const contacts = (
    [
      { key: 'phone', icon: 'call-outline', text: phone, url: `tel:${phone?.replace(/[^+0-9]/g, '')}` },
      { key: 'email', icon: 'mail-outline', text: email, url: `mailto:${email}` },
      {
        key: 'website',
        icon: 'globe-outline',
        text: website?.replace(/^https?:\/\/|\/$/g, ''),
        url: website,
      },
      {
        key: 'address',
        icon: 'location-outline',
        text: isRightToLeft() ? ministry.addressAr : ministry.addressEn,
        url: null,
      },
      {
        key: 'hours',
        icon: 'time-outline',
        text: isRightToLeft() ? ministry.hoursAr : ministry.hoursEn,
        url: null,
      },
    ] as const
  ).flatMap(({ text, ...contact }) => (text ? { ...contact, text } : []));

  function openUrl(url: string): void {
    links.openUrl(url).catch(() => showToast(t('settings.noAppForLink'), 'error'));
  }

  return contacts.length === 0 ? null : (
    <Section title={t('settings.contact')}>
      <CardList>
        {contacts.map(({ key, icon, text, url }) => (
          <Row
            key={key}
            icon={icon}
            title={url ? isolateLeftToRight(text) : text}
            subtitle={t(`settings.contacts.${key}`)}
            onPress={url ? () => openUrl(url) : undefined}
          />
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
});
