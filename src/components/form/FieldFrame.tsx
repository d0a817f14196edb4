import { t } from 'i18next';
import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Colors, CONTROL_HEIGHT, RADIUS, SPACING, useColors } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { ErrorMessage } from '../Notice';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import type { FormField } from './formField';
import type { FormPath } from './useConfiguredForm';
import type { FormControl } from './useFormControl';

export interface FieldProps {
  field: FormField;
  path: FormPath;
  /** A part of an address, which has a smaller label. */
  isPart?: boolean;
}

interface FieldFrameProps extends PropsWithChildren<Omit<FieldProps, 'path'>> {
  control: FormControl;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({ field, isPart, control, children }: FieldFrameProps): ReactElement {
  return (
    <View ref={control.frameRef} collapsable={false} style={styles.frame}>
      <FieldLabel field={field} isPart={isPart} />
      {children}
      {control.errorCode ? (
        <ErrorMessage message={describeFieldError(field, control.errorCode)} />
      ) : field.hint ? (
        <Text variant="caption" color="textSecondary">
          {field.hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldLabel({ field, isPart }: Omit<FieldProps, 'path'>): ReactElement {
  return (
    <Text variant={isPart ? 'caption' : 'label'} color={isPart ? 'textSecondary' : 'text'}>
      {field.required ? field.label : t('form.optionalLabel', { label: field.label })}
    </Text>
  );
}

export function getInputBoxStyle(colors: Colors, control: FormControl, isFocused = false): ViewStyle[] {
  const borderColor = control.errorCode ? colors.error : isFocused ? colors.accent : colors.inputBorder;
  return [styles.inputBox, { borderColor, backgroundColor: colors.surface }];
}

interface PickerButtonProps {
  field: FormField;
  control: FormControl;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  field,
  control,
  text,
  placeholder,
  icon,
  onPress,
}: PickerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${field.label}: ${text ?? placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[getInputBoxStyle(useColors(), control), styles.pickerButton]}
    >
      <Text color={text ? 'text' : 'textSecondary'}>{text ?? placeholder}</Text>
      <Icon name={icon} size={20} color="accent" />
    </Touchable>
  );
}

function describeFieldError(field: FormField, errorCode: string): string {
  const isPicked = field.type === 'select' || field.type === 'date';
  switch (errorCode) {
    case 'required':
      return t(isPicked ? 'form.choiceRequired' : 'form.required');
    case 'too_long':
      return t('form.tooLong', { maximum: field.maxLength });
    case 'before_start':
      return t('form.beforeStart');
    case 'out_of_range':
      return field.type === 'number'
        ? t('form.outOfRange', { minimum: field.minimum, maximum: field.maximum })
        : t(field.notInFuture ? 'form.inFuture' : 'form.inPast');
    default:
      return field.invalidMessage ?? t(field.type === 'number' ? 'form.invalidNumber' : 'form.invalid');
  }
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  inputBox: { minHeight: CONTROL_HEIGHT, paddingHorizontal: 14, borderWidth: 1, borderRadius: RADIUS },
  pickerButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
