import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING, useColors } from '../theme';

import { StateView } from './StateView';

/** Replaces a tree that failed to render. Recovery mounts it anew, at the first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <RecoveryView onRecover={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

export function RecoveryView({ onRecover }: { onRecover(): void }): ReactElement {
  return (
    <ScrollView style={{ backgroundColor: useColors().background }} contentContainerStyle={styles.content}>
      <StateView
        icon="construct-outline"
        tone="error"
        title={t('common.recoveryTitle')}
        message={t('common.recoveryMessage')}
        action={{ label: t('common.recover'), onPress: onRecover }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.screen },
});
