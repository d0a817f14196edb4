import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, LinkButton } from '../components/Button';
import { SPACING } from '../theme';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountActions({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <View style={styles.actions}>
      <Button
        label={t('settings.signOut')}
        icon="log-out-outline"
        variant="neutral"
        onPress={() => setOpenSheet('signOut')}
      />
      <LinkButton
        label={t('settings.deletion.action')}
        color="error"
        onPress={() => setOpenSheet('deleteAccount')}
      />
      {openSheet === 'signOut' && <SignOutSheet userId={userId} onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet userId={userId} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
