import { JOIN_TEXTS } from '@core/attempt/participantText';
import { formatCodeInput, parseShareCode } from '@core/shareCode';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { IllustratedMessage } from '@/components/common/EmptyState';
import { FieldError } from '@/components/common/FieldError';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconCaption } from '@/components/common/IconCaption';
import { Input, LITERAL_TEXT_PROPS } from '@/components/common/Input';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { layout } from '@/constants/layout';
import { fonts } from '@/constants/theme';
import { useLeavePublicScreen } from '@/hooks/useLeavePublicScreen';
import type { ScreenProps } from '@/navigation/routes';

export function JoinScreen({ navigation }: ScreenProps<'Join'>) {
  const leaveScreen = useLeavePublicScreen();
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);

  function changeText(newText: string): void {
    setText(formatCodeInput(newText));
    setHasError(false);
  }

  function joinQuiz(): void {
    const shareCode = parseShareCode(text);
    if (shareCode) navigation.navigate('TakeQuiz', { shareCode });
    else setHasError(true);
  }

  return (
    <Screen>
      <ScreenHeader title="Join a quiz" leaveButton="back" onLeave={leaveScreen} />
      <FormScrollView errorKey={Number(hasError)}>
        <IllustratedMessage icon="keypad" title={JOIN_TEXTS.title} message={JOIN_TEXTS.message} />
        <Input
          {...LITERAL_TEXT_PROPS}
          label="Quiz code"
          placeholder="•••• ••••"
          autoCapitalize="characters"
          enterKeyHint="go"
          maxFontSizeMultiplier={1.2}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={joinQuiz}
          hasError={hasError}
          frameStyle={styles.frame}
          style={styles.code}
        />
        {hasError && <FieldError message={JOIN_TEXTS.invalidCode} />}
        <IconCaption icon="camera-outline" text={JOIN_TEXTS.cameraHint} />
      </FormScrollView>
      <ScreenFooter>
        <Button label="Join" onPress={joinQuiz} style={layout.grow} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: 12 },
  code: { minHeight: 60, fontFamily: fonts.bold, fontSize: 26, letterSpacing: 3, textAlign: 'center' },
});
