import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useSignInMutations, useSignInProviders } from '@/hooks/useSignIn';

const PROVIDER_BUTTONS = {
  google: { label: 'Continue with Google', icon: 'logo-google' },
  apple: { label: 'Continue with Apple', icon: 'logo-apple' },
} as const;

export function ProviderButtons() {
  const providers = useSignInProviders();
  const signIn = useAction(useSignInMutations().signInWithProvider, 'form');
  if (providers.length === 0) return null;
  return (
    <>
      <Text variant="caption" color="textMuted" style={layout.centeredText}>
        or
      </Text>
      {providers.map((provider) => (
        <Button
          key={provider.provider}
          {...PROVIDER_BUTTONS[provider.provider]}
          variant="outlined"
          isDisabled={signIn.isPending}
          onPress={() => signIn.run(provider)}
        />
      ))}
      <FieldError message={signIn.errorMessage} />
    </>
  );
}
