import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';

import { MobileCodeScreen } from '../0-account/MobileCodeScreen';
import { ProfileScreen } from '../0-account/ProfileScreen';
import { SignInScreen } from '../0-account/SignInScreen';
import { ServiceDetailScreen } from '../1-catalogue/ServiceDetailScreen';
import { ConfirmationScreen } from '../2-applications/ConfirmationScreen';
import { FileViewerScreen } from '../2-applications/FileViewerScreen';
import { ApplicationFormScreen } from '../2-applications/form/ApplicationFormScreen';
import { RequestDetailScreen } from '../2-applications/RequestDetailScreen';
import { CheckoutScreen } from '../3-payments/CheckoutScreen';
import { PaymentResultScreen } from '../3-payments/PaymentResultScreen';
import { PaymentScreen } from '../3-payments/PaymentScreen';
import { ReceiptScreen } from '../3-payments/ReceiptScreen';
import { LicenceScreen } from '../4-licences/LicenceScreen';
import { ReplyTemplatesScreen } from '../5-review/ReplyTemplatesScreen';
import { ReviewDetailScreen } from '../5-review/ReviewDetailScreen';
import { ReviewDocumentsScreen } from '../5-review/ReviewDocumentsScreen';
import { ContentEditorScreen } from '../6-content/editor/ContentEditorScreen';
import { EventDetailScreen } from '../6-content/EventDetailScreen';
import { NewsDetailScreen } from '../6-content/NewsDetailScreen';
import { BackgroundServices } from '../7-notifications/BackgroundServices';
import { PushPermissionSheet } from '../7-notifications/PushPermissionSheet';
import { useAccountSynchronization } from '../api/account';
import { getLanguage } from '../i18n';
import { getDirection } from '../i18n/languages';
import { useAppSelector } from '../store/hooks';
import { useColors } from '../theme';

import { FirstLaunchNavigator } from './FirstLaunchNavigator';
import { renderForUser } from './RequireUser';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const isSessionExpired = useAppSelector(state => state.session.isExpired);
  const firstLaunchStep = useAppSelector(state => state.settings.firstLaunchStep);
  useAccountSynchronization();

  useEffect(() => {
    if (isSessionExpired) {
      navigationRef.navigate('SignIn');
    }
  }, [isSessionExpired, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={getDirection(getLanguage())}
      documentTitle={{ enabled: false }}
      theme={{ ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } }}
    >
      {firstLaunchStep ? <FirstLaunchNavigator step={firstLaunchStep} /> : <MainNavigator />}
    </NavigationContainer>
  );
}

function MainNavigator(): ReactElement {
  // Set when the user leaves the confirmation, so that the permission sheet never covers the reference.
  const [hasSubmitted, setHasSubmitted] = useState(false);
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ServiceDetail" component={ServiceDetailScreen} />
        <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Group screenLayout={renderForUser}>
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="MobileCode" component={MobileCodeScreen} />
          <Stack.Screen name="ApplicationForm" component={ApplicationFormScreen} />
          <Stack.Screen
            name="Confirmation"
            component={ConfirmationScreen}
            listeners={{ beforeRemove: () => setHasSubmitted(true) }}
          />
          <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
          <Stack.Screen name="FileViewer" component={FileViewerScreen} />
          <Stack.Screen name="Payment" component={PaymentScreen} />
          <Stack.Screen name="Checkout" component={CheckoutScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="PaymentResult" component={PaymentResultScreen} />
          <Stack.Screen name="Licence" component={LicenceScreen} />
          <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen name="ReviewDocuments" component={ReviewDocumentsScreen} />
          <Stack.Screen name="ReplyTemplates" component={ReplyTemplatesScreen} />
          <Stack.Screen name="ContentEditor" component={ContentEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <BackgroundServices />
      {hasSubmitted && <PushPermissionSheet />}
    </>
  );
}
