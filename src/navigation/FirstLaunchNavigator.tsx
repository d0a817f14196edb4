import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { IntroductionScreen } from '../0-account/IntroductionScreen';
import { LanguageChoiceScreen } from '../0-account/LanguageChoiceScreen';
import type { FirstLaunchStep } from '../store/settings';

import type { FirstLaunchRoutes } from './routes';

const Stack = createNativeStackNavigator<FirstLaunchRoutes>();

export function FirstLaunchNavigator({ step }: { step: FirstLaunchStep }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {step === 'language' ? (
        <Stack.Screen name="LanguageChoice" component={LanguageChoiceScreen} />
      ) : (
        <Stack.Screen name="Introduction" component={IntroductionScreen} />
      )}
    </Stack.Navigator>
  );
}
