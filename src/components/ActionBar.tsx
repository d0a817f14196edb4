import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '../api/useIsOnline';
import { SPACING } from '../theme';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

const MIN_BUTTON_WIDTH = 84;

export interface Action extends ButtonProps {
  /** Disables the action while the app is offline, and says why. */
  requiresConnection?: boolean;
}

/** Buttons of equal width, which wrap when their labels do not fit. */
export function ActionBar({ actions }: { actions: Action[] }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  const [onlineAction, ...otherOnlineActions] = actions.filter(action => action.requiresConnection);
  return (
    <View style={styles.bar}>
      {!isOnline && onlineAction && (
        <Text variant="caption" color="warning" isCentered>
          {otherOnlineActions.length === 0 && actions.length > 1
            ? t('common.actionRequiresConnection', { label: onlineAction.label })
            : t('common.connectionRequired')}
        </Text>
      )}
      <View style={styles.buttons}>
        {actions.map(({ requiresConnection, isDisabled, ...action }) => (
          <Button
            key={action.label}
            {...action}
            isDisabled={isDisabled || (requiresConnection && !isOnline)}
            style={[styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, flexShrink: 1 },
});
