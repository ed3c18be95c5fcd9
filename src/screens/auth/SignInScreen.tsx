import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { SignInHeader } from '@/components/auth/SignInHeader';
import { Button } from '@/components/common/Button';
import { FormScrollView } from '@/components/common/FormScrollView';
import { StatusBarBackdrop } from '@/components/common/Gradient';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { layout } from '@/constants/layout';
import { useSessionState } from '@/context/ServicesContext';
import type { ScreenProps } from '@/navigation/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const insets = useSafeAreaInsets();
  const { status } = useSessionState();
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  return (
    <Screen hasFooter={false}>
      <FormScrollView header={<SignInHeader />}>
        {status === 'expired' && (
          <Notice tone="info" message="Your session has ended. Sign in again to carry on where you were." />
        )}
        {isCodeSent ? (
          <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
        ) : (
          <EmailStep
            initialEmail={email}
            onCodeSent={(sentEmail) => setProgress({ email: sentEmail, isCodeSent: true })}
          />
        )}
        <View style={layout.fill} />
        <Button
          label="Taking a quiz? Enter its code"
          icon="keypad"
          variant="tonal"
          onPress={() => navigation.navigate('Join')}
          style={{ marginBottom: insets.bottom }}
        />
      </FormScrollView>
      <StatusBarBackdrop />
    </Screen>
  );
}
