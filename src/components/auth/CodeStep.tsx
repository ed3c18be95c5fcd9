import { isRetryable } from '@core/api/errors';
import { formatCountdown } from '@core/formatting';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { Text } from '@/components/common/Text';
import { showSuccessToast } from '@/components/common/Toast';
import { layout } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSignInMutations } from '@/hooks/useSignIn';

import { CODE_LENGTH, CodeInput } from './CodeInput';

const RESEND_DELAY_MS = 30_000;

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const { requestCode, signInWithCode } = useSignInMutations();
  const [code, setCode] = useState('');
  const [sentTime, setSentTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(sentTime);
  const resendDelayMs = RESEND_DELAY_MS - Math.max(0, currentTime - sentTime);

  useAndroidBack(onChangeEmail);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const verification = useAction(
    (fullCode: string) =>
      signInWithCode(email, fullCode).catch((error) => {
        // Empty boxes are ready for the next code to be typed or pasted.
        if (!isRetryable(error)) setCode('');
        throw error;
      }),
    'form',
  );
  const resend = useAction(async () => {
    await requestCode(email);
    setSentTime(Date.now());
    showSuccessToast('A new code is on its way.');
  }, 'form');

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) void verification.run(newCode);
  }

  return (
    <>
      <Text role="heading" variant="display">
        Check your email
      </Text>
      <Text color="textSecondary">
        Enter the 6-digit code that we sent to {email}. It works for 10 minutes.
      </Text>
      <CodeInput code={code} hasError={verification.errorMessage !== null} onChange={changeCode} />
      <FieldError message={resend.errorMessage ?? verification.errorMessage} />
      <Button
        label="Sign in"
        isDisabled={code.length < CODE_LENGTH}
        isBusy={verification.isPending}
        onPress={() => verification.run(code)}
      />
      <View style={layout.wrappingRow}>
        <Button
          label={
            resendDelayMs > 0
              ? `Resend in ${formatCountdown(Math.ceil(resendDelayMs / 1000))}`
              : 'Resend code'
          }
          variant="outlined"
          isDisabled={resendDelayMs > 0}
          isBusy={resend.isPending}
          onPress={resend.run}
          style={layout.grow}
        />
        <Button label="Change email" variant="outlined" onPress={onChangeEmail} style={layout.grow} />
      </View>
    </>
  );
}
