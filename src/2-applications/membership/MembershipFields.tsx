import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Application, ServiceDefinition } from '../../api/types';
import type { FormField } from '../../components/form/formField';
import { FormFields, type FormFieldsProps } from '../../components/form/FormFields';
import type { FormData } from '../../components/form/useConfiguredForm';
import { getPartValues, getText } from '../../components/form/validation';

import { MembershipTypeField } from './MembershipTypeField';
import { useClubAddresses } from './useClubAddresses';

interface MembershipFieldsProps extends Required<FormFieldsProps> {
  definition: ServiceDefinition;
  application: Application | undefined;
}

/** The form's fields for a service of kind `membership`, whose field keys the server guarantees. */
export function MembershipFields({
  fields,
  renderField,
  definition,
  application,
}: MembershipFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<FormData>();
  const clubAddresses = useClubAddresses(definition);
  const addressParts = fields.find(({ key }) => key === 'address')?.parts ?? [];

  /** Keeps an address that the user has typed. */
  function prefillAddress(clubKey: string): void {
    const values = form.getValues('values');
    const address = getPartValues(values, 'address');
    const previousAddress = clubAddresses.get(getText(values, 'club')) ?? {};
    if (addressParts.every(({ key }) => ['', previousAddress[key]].includes(getText(address, key)))) {
      const clubAddress = clubAddresses.get(clubKey) ?? {};
      addressParts.forEach(({ key }) => form.setValue(`values.address.${key}`, clubAddress[key] ?? ''));
      form.clearErrors('values.address');
    }
  }

  const overrides: Record<string, Partial<FormField>> = {
    club: { onSelect: prefillAddress },
    member_id_number: { invalidMessage: t('applications.membership.invalidIdNumber') },
  };
  // The type comes first, because a renewal answers every other field.
  const orderedFields = sortBy(fields, ({ key }) => key !== 'membership_type').map(field => ({
    ...field,
    ...overrides[field.key],
  }));
  const isNewDraft = !application?.reference && !application?.renewedApplicationId;

  return (
    <FormFields
      fields={orderedFields}
      renderField={(field, input) =>
        renderField(
          field,
          field.key === 'membership_type' ? (
            <MembershipTypeField field={field} offersMemberships={isNewDraft} />
          ) : (
            input
          ),
        )
      }
    />
  );
}
