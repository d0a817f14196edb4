import { type ReactElement, useEffect } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateProfileMutation } from '../api/account';
import { DiscardGuard } from '../components/DiscardGuard';
import { FormFields } from '../components/form/FormFields';
import { showFieldErrors, useConfiguredForm } from '../components/form/useConfiguredForm';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { showErrorToast } from '../components/toast';
import type { ScreenProps } from '../navigation/routes';
import { useSignedInUser } from '../store/hooks';

import { createProfileRequest, getProfileFields } from './profileFields';
import { useCompleteAccountStep } from './useAccountSteps';

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { idType, fullName, idNumber, mobile, email } = useSignedInUser();
  const form = useConfiguredForm(getProfileFields, { idType, fullName, idNumber, mobile, email });
  const selectedIdType = useWatch({ control: form.control, name: 'values.idType' });
  const completeStep = useCompleteAccountStep(route.params);
  const { mutate: updateProfile, data: savedUser, isPending } = useUpdateProfileMutation();

  // Leaves after the render that releases the discard guard.
  useEffect(() => {
    if (savedUser) {
      completeStep(savedUser);
    }
  }, [completeStep, savedUser]);

  const saveProfile = form.handleSubmit(({ values }) =>
    updateProfile(createProfileRequest(values), {
      onError: error => showFieldErrors(form, error) || showErrorToast(error),
    }),
  );

  return (
    <Screen
      actions={[
        { label: t('common.save'), onPress: saveProfile, isBusy: isPending, requiresConnection: true },
      ]}
    >
      <Text variant="title">{t('account.profileTitle')}</Text>
      <Text color="textSecondary">{t('account.profileMessage')}</Text>
      <FormProvider {...form}>
        <FormFields fields={getProfileFields({ idType: selectedIdType })} />
      </FormProvider>
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !savedUser} />
    </Screen>
  );
}
