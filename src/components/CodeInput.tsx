import times from 'lodash/times';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRightToLeft } from '../i18n';
import { RADIUS, SPACING, useColors } from '../theme';

import { Text } from './Text';
import { TextInput } from './TextInput';

// iOS sends no touch to a view whose opacity is 0.01 or less, and VoiceOver skips it.
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  hasError: boolean;
  onChange(text: string): void;
}

/** One box per digit, under a single input, so that paste, autofill and screen readers see one field. */
export function CodeInput({ label, length, value, hasError, onChange }: CodeInputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (hasError) {
      return colors.error;
    }
    return isFocused && index === Math.min(value.length, length - 1) ? colors.accent : colors.inputBorder;
  }

  return (
    <View>
      <View aria-hidden style={[styles.boxes, isRightToLeft() && styles.leftToRightBoxes]}>
        {times(length, index => (
          <View
            key={index}
            style={[styles.box, { backgroundColor: colors.surface, borderColor: getBorderColor(index) }]}
          >
            <Text variant="code">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  leftToRightBoxes: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  input: { opacity: INPUT_OPACITY },
});
