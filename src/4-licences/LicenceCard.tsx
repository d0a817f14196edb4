import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Licence } from '../api/types';
import { BrandCard } from '../components/BrandCard';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { localize } from '../i18n';
import { formatDate } from '../i18n/dates';
import { RADIUS, SPACING, useColors } from '../theme';

export function LicenceCard({ licence }: { licence: Licence }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <BrandCard style={styles.card}>
      <Logo size={32} color="onBrand" />
      <View>
        <Text variant="heading" color="onBrand">
          {localize(licence, 'serviceName')}
        </Text>
        <Text color="onBrand">{licence.holderName}</Text>
      </View>
      <View style={styles.footer}>
        <View style={styles.details}>
          <Text variant="caption" color="onBrandSecondary">
            {t('licences.number')}
          </Text>
          <Text variant="label" color="onBrand" selectable>
            {licence.number}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            {licence.validTo
              ? t('common.validUntil', { date: formatDate(licence.validTo) })
              : t('common.noExpiry')}
          </Text>
        </View>
        <View
          accessible
          role="img"
          aria-label={t('licences.qrCode')}
          style={[styles.qrCode, { backgroundColor: colors.paper }]}
        >
          <QRCode value={licence.verifyUrl} size={88} color={colors.onPaper} backgroundColor={colors.paper} />
        </View>
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.screen, gap: SPACING.lg },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  details: { flex: 1 },
  qrCode: { padding: SPACING.sm, borderRadius: RADIUS },
});
