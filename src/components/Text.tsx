import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { Language } from '../api/types';
import { getLanguage } from '../i18n';
import { getDirection } from '../i18n/languages';
import { type ColorName, MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY, useColors } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Selects the fonts, for text that is not in the app's language. */
  language?: Language;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  language = getLanguage(),
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        TYPOGRAPHY[language][variant],
        { color: colors[color], writingDirection: getDirection(getLanguage()) },
        styles.text,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
