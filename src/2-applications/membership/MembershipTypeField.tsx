import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { CardList } from '../../components/Card';
import { FieldFrame } from '../../components/form/FieldFrame';
import type { FormField } from '../../components/form/formField';
import { useFormControl } from '../../components/form/useFormControl';
import { ChoiceRow } from '../../components/Row';

import { RenewalSheet } from './RenewalSheet';

interface MembershipTypeFieldProps {
  field: FormField;
  /** Whether Renewal opens the user's memberships. It then leaves this draft unchanged. */
  offersMemberships: boolean;
}

export function MembershipTypeField({ field, offersMemberships }: MembershipTypeFieldProps): ReactElement {
  const control = useFormControl(`values.${field.key}`);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectType(optionKey: string): void {
    if (optionKey === 'renewal' && offersMemberships) {
      Keyboard.dismiss();
      setIsSheetOpen(true);
    } else {
      control.onChange(optionKey);
    }
  }

  return (
    <FieldFrame field={field} control={control}>
      <CardList role="radiogroup" aria-label={field.label}>
        {field.options?.map(({ key, label }) => (
          <ChoiceRow
            key={key}
            label={label}
            isSelected={key === control.value}
            onPress={() => selectType(key)}
          />
        ))}
      </CardList>
      {isSheetOpen && <RenewalSheet onClose={() => setIsSheetOpen(false)} />}
    </FieldFrame>
  );
}
