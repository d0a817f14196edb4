import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Licence } from '../api/types';
import { BrandCard } from '../components/BrandCard';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { localize } from '../i18n';
import { isolateText } from '../i18n/text';
import { ColorSchemeContext, RADIUS, SPACING, useColors } from '../theme';

import { describeValidity } from './describeLicence';
import { LicenceStateChip } from './LicenceStateChip';

export function LicenceCard({ licence }: { licence: Licence }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const subject = licence.subject ?? licence.holderName;
  return (
    <BrandCard style={styles.card}>
      <View style={styles.header}>
        <Logo size={32} color="onBrand" />
        {/* The dark scheme's chips lack contrast with the brand gradient. */}
        <ColorSchemeContext value="light">
          <LicenceStateChip licence={licence} />
        </ColorSchemeContext>
      </View>
      <View>
        <Text variant="heading" color="onBrand">
          {localize(licence, 'serviceName')}
        </Text>
        <Text color="onBrand">{isolateText(subject)}</Text>
        {subject !== licence.holderName && (
          <Text variant="caption" color="onBrandSecondary">
            {t('licences.issuedTo', { name: isolateText(licence.holderName) })}
          </Text>
        )}
      </View>
      <View style={styles.footer}>
        <View style={styles.details}>
          <Text variant="caption" color="onBrandSecondary">
            {t('licences.number')}
          </Text>
          <Text variant="label" color="onBrand" language="en" selectable>
            {licence.number}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            {describeValidity(licence)}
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
  card: { gap: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  details: { flex: 1 },
  qrCode: { padding: SPACING.sm, borderRadius: RADIUS },
});
