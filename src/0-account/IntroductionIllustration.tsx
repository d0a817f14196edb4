import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandCard } from '../components/BrandCard';
import { Card } from '../components/Card';
import { Icon, type IconName, IconTile } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Bar } from '../components/Skeleton';
import { Text } from '../components/Text';
import { ColorSchemeContext, SPACING, type Tone } from '../theme';

const MAX_LABEL_SCALE = 1.2;
const DRAWINGS = { apply: DocumentsDrawing, track: ProgressDrawing, print: LicenceDrawing };

/** A miniature of the screen that an introduction page describes. */
export function IntroductionIllustration({ name }: { name: keyof typeof DRAWINGS }): ReactElement {
  const Drawing = DRAWINGS[name];
  return (
    <BrandCard style={styles.frame}>
      <View aria-hidden style={styles.drawing}>
        <ColorSchemeContext value="light">
          <Drawing />
        </ColorSchemeContext>
      </View>
    </BrandCard>
  );
}

function DocumentsDrawing(): ReactElement {
  return (
    <>
      <RowDrawing
        label={t('applications.yourAnswers')}
        icon="create-outline"
        tone="brand"
        statusIcon="checkmark-circle"
      />
      <RowDrawing
        label={t('applications.documents')}
        icon="id-card-outline"
        tone="brand"
        statusIcon="checkmark-circle"
      />
      <RowDrawing
        label={t('applications.confirmSubmit')}
        icon="paper-plane-outline"
        tone="brand"
        statusIcon="chevron-forward"
      />
    </>
  );
}

function ProgressDrawing(): ReactElement {
  return (
    <>
      <RowDrawing
        label={t('applications.events.submitted')}
        icon="paper-plane-outline"
        tone="info"
        statusIcon="chatbubble-ellipses-outline"
      />
      <RowDrawing
        label={t('applications.events.awaitingPayment')}
        icon="card-outline"
        tone="warning"
        statusIcon="mail-outline"
      />
      <RowDrawing
        label={t('applications.events.issued')}
        icon="ribbon-outline"
        tone="success"
        statusIcon="notifications-outline"
      />
    </>
  );
}

function LicenceDrawing(): ReactElement {
  return (
    <Card style={styles.licence}>
      <Logo size={44} color="primary" />
      <Text variant="heading" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {t('licences.title')}
      </Text>
      <Bar width="70%" height={8} />
      <View style={styles.licenceFooter}>
        <Icon name="ribbon" size={44} color="primary" />
        <Icon name="qr-code" size={44} />
      </View>
    </Card>
  );
}

interface RowDrawingProps {
  label: string;
  icon: IconName;
  tone: Tone;
  statusIcon: IconName;
}

function RowDrawing({ label, icon, tone, statusIcon }: RowDrawingProps): ReactElement {
  return (
    <Card style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <Text variant="label" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.label}>
        {label}
      </Text>
      <Icon name={statusIcon} color={statusIcon === 'checkmark-circle' ? 'success' : 'accent'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  drawing: { width: '100%', maxWidth: 272, gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.sm,
  },
  label: { flex: 1 },
  licence: { width: 176, alignSelf: 'center', alignItems: 'center', gap: SPACING.sm },
  licenceFooter: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: SPACING.sm,
  },
});
