import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSendMobileCodeMutation, useVerifyMobileCodeMutation } from '../api/account';
import { useIsOnline } from '../api/useIsOnline';
import { LinkButton } from '../components/Button';
import { CodeInput } from '../components/CodeInput';
import { IconTile } from '../components/Icon';
import { RequestError } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { showToast } from '../components/toast';
import { formatMobile } from '../i18n/numbers';
import { normalizeDigits } from '../i18n/text';
import type { ScreenProps } from '../navigation/routes';
import { useSignedInUser } from '../store/hooks';
import { SPACING } from '../theme';

import { useCompleteAccountStep } from './useAccountSteps';

const CODE_LENGTH = 6;

export function MobileCodeScreen({ navigation, route }: ScreenProps<'MobileCode'>): ReactElement {
  const { t } = useTranslation();
  const { mobile } = useSignedInUser();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const completeStep = useCompleteAccountStep(route.params);
  const { mutate: sendCode, ...sending } = useSendMobileCodeMutation();
  const verification = useVerifyMobileCodeMutation();

  useEffect(() => sendCode(), [sendCode]);

  function verifyCode(typedCode: string): void {
    verification.mutate(typedCode, { onSuccess: completeStep });
  }

  function changeCode(text: string): void {
    const digits = normalizeDigits(text)
      .replace(/[^0-9]/g, '')
      .slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code && !verification.isPending) {
      verifyCode(digits);
    }
  }

  function resendCode(): void {
    setCode('');
    verification.reset();
    sendCode(undefined, { onSuccess: () => showToast(t('account.codeResent')) });
  }

  return (
    <Screen
      actions={[
        {
          label: t('account.confirmCode'),
          onPress: () => verifyCode(code),
          isBusy: verification.isPending,
          isDisabled: code.length < CODE_LENGTH,
          requiresConnection: true,
        },
      ]}
    >
      <IconTile name="chatbubble-ellipses-outline" />
      <Text variant="title">{t('account.codeTitle')}</Text>
      <Text color="textSecondary">{t('account.codeMessage', { mobile: formatMobile(mobile) })}</Text>
      <CodeInput
        label={t('account.code')}
        length={CODE_LENGTH}
        value={code}
        hasError={verification.isError}
        onChange={changeCode}
      />
      <RequestError error={sending.error ?? verification.error} />
      <View style={styles.links}>
        <LinkButton
          label={t('account.resendCode')}
          onPress={resendCode}
          isDisabled={sending.isPending || !isOnline}
        />
        <LinkButton
          label={t('account.changeMobile')}
          onPress={() => navigation.replace('Profile', route.params)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.lg },
});
