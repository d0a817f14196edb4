import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { User } from '../api/types';
import type { AccountStepParams, AppNavigation } from '../navigation/routes';

/** Returns the step that `user` must complete before applying, or null if none is left. */
export function getNextAccountStep(user: User | null): 'SignIn' | 'Profile' | 'MobileCode' | null {
  if (user === null) {
    return 'SignIn';
  }
  if (user.role !== 'applicant') {
    return null;
  }
  if (!user.profileComplete) {
    return 'Profile';
  }
  return user.mobileVerified ? null : 'MobileCode';
}

/** Returns a function that leaves the current step: for the next one, or for what asked for the sign-in. */
export function useCompleteAccountStep(params: AccountStepParams): (user: User) => void {
  const navigation = useNavigation<AppNavigation>();
  return useCallback(
    user => {
      const nextStep = getNextAccountStep(user);
      if (nextStep) {
        navigation.replace(nextStep, params);
      } else if (params?.nextForm && user.role !== 'applicant') {
        navigation.popToTop();
      } else if (params?.nextForm) {
        navigation.replace('ApplicationForm', params.nextForm);
      } else {
        navigation.goBack();
      }
    },
    [navigation, params],
  );
}
