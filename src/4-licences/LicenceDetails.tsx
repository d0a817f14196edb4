import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Licence } from '../api/types';
import { LinkButton } from '../components/Button';
import { CardList } from '../components/Card';
import { ValueRow } from '../components/Row';
import { formatDate } from '../i18n/dates';
import { formatAmount } from '../i18n/numbers';
import { isolateLeftToRight, isolateText } from '../i18n/text';
import type { AppNavigation } from '../navigation/routes';
import { SPACING } from '../theme';

import { getClubName } from './describeLicence';

export function LicenceDetails({ licence }: { licence: Licence }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { number, validFrom, validTo, renewal, paidQar, receiptUrl } = licence;
  const clubName = getClubName(licence);
  return (
    <CardList>
      <ValueRow label={t('licences.verifyCode')} value={isolateLeftToRight(licence.verifyCode)} />
      {clubName !== null && <ValueRow label={t('licences.club')} value={clubName} />}
      {clubName !== null && <ValueRow label={t('licences.member')} value={isolateText(licence.holderName)} />}
      {validTo === null ? (
        <ValueRow label={t('licences.validFrom')} value={formatDate(validFrom)} />
      ) : (
        <ValueRow label={t('licences.period')} value={`${formatDate(validFrom)} – ${formatDate(validTo)}`} />
      )}
      {renewal.status === 'tooEarly' && renewal.opensOn !== null && (
        <ValueRow label={t('licences.renewal.opensOn')} value={formatDate(renewal.opensOn)} />
      )}
      {paidQar !== null && receiptUrl !== null && (
        <View style={styles.payment}>
          <View style={styles.amount}>
            <ValueRow label={t('licences.paid')} value={formatAmount(paidQar)} />
          </View>
          <LinkButton
            label={t('payments.receipt')}
            onPress={() => navigation.navigate('Receipt', { receiptUrl, reference: number })}
          />
        </View>
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  payment: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  amount: { flex: 1 },
});
