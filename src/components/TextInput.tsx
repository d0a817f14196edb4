import { type ReactElement, type Ref, useContext } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from 'react-native';

import { getLanguage, isRightToLeft } from '../i18n';
import { ColorSchemeContext, CONTROL_HEIGHT, TYPOGRAPHY, useColors } from '../theme';

export function TextInput({
  style,
  ...props
}: TextInputProps & { ref?: Ref<NativeTextInput> }): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize } = TYPOGRAPHY[getLanguage()].body;
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={useContext(ColorSchemeContext)}
      {...props}
      // Unlike Text, TextInput does not mirror its alignment.
      style={[
        styles.input,
        isRightToLeft() ? styles.rightAligned : styles.leftAligned,
        { fontFamily, fontSize, color: colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: CONTROL_HEIGHT, minWidth: 0 },
  leftAligned: { textAlign: 'left' },
  rightAligned: { textAlign: 'right' },
});
