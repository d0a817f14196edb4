import { t } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme';
import { Text } from '../Text';

import { DateField } from './DateField';
import { FieldLabel, type FieldProps } from './FieldFrame';
import type { FormField } from './formField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

const MIN_PART_WIDTH = 110;

export interface FormFieldsProps {
  fields: FormField[];
  /** Wraps or replaces the `input` of a field. */
  renderField?(field: FormField, input: ReactElement): ReactElement;
}

/** The one form: an input for each configured field. It needs a `FormProvider` above it. */
export function FormFields({
  fields,
  renderField = (_field, input) => input,
}: FormFieldsProps): ReactElement {
  return (
    <View style={styles.fields}>
      {fields.map(field => (
        <Fragment key={field.key}>
          {renderField(field, <Field field={field} path={`values.${field.key}`} />)}
        </Fragment>
      ))}
    </View>
  );
}

function Field(props: FieldProps): ReactElement {
  switch (props.field.type) {
    case 'text':
    case 'number':
      return <TextField {...props} />;
    case 'date':
      return <DateField {...props} />;
    case 'select':
      return <SelectField {...props} />;
    case 'address':
      return <AddressField {...props} />;
  }
}

function AddressField({ field, path }: FieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View role="group" aria-label={field.label} style={styles.address}>
      <FieldLabel field={field} />
      <Text variant="caption" color="textSecondary">
        {t('form.addressHint')}
      </Text>
      <View style={styles.parts}>
        {field.parts?.map(part => (
          <View key={part.key} style={[styles.part, { minWidth: MIN_PART_WIDTH * fontScale }]}>
            <TextField field={part} path={`${path}.${part.key}`} isPart />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  address: { gap: SPACING.xs },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.xs },
  part: { flexGrow: 1, flexBasis: '40%' },
});
