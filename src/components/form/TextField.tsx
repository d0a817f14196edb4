import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, useColors } from '../../theme';
import { TextInput } from '../TextInput';

import { FieldFrame, type FieldProps, getInputBoxStyle } from './FieldFrame';
import { useFormControl } from './useFormControl';

const MAX_SINGLE_LINE_LENGTH = 255;

export function TextField({ field, path, isPart }: FieldProps): ReactElement {
  const colors = useColors();
  const control = useFormControl(path);
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = field.type === 'text' && (field.maxLength ?? 0) > MAX_SINGLE_LINE_LENGTH;

  // `maxLength` is not passed on: it counts UTF-16 units, and would silently cut pasted text.
  return (
    <FieldFrame field={field} isPart={isPart} control={control}>
      <TextInput
        ref={control.inputRef}
        aria-label={field.label}
        inputMode={field.type === 'number' || field.pattern ? 'numeric' : 'text'}
        multiline={isMultiline}
        {...field.inputProps}
        value={control.value}
        onChangeText={control.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          getInputBoxStyle(colors, control, isFocused),
          isMultiline && styles.multiline,
          field.inputProps?.style,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, paddingTop: SPACING.md, paddingBottom: SPACING.md, verticalAlign: 'top' },
});
