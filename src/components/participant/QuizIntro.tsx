import {
  describeProgress,
  getNameHint,
  getStartHint,
  listIntroFigures,
  UNSENT_WARNING,
} from '@core/attempt/participantText';
import type { QuizFlow } from '@core/attempt/QuizFlow';
import type { IntroView } from '@core/attempt/view';
import { StyleSheet, View } from 'react-native';

import { Brand } from '@/components/common/Brand';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { FieldError } from '@/components/common/FieldError';
import { FormScrollView } from '@/components/common/FormScrollView';
import { GradientHeader, StatusBarBackdrop } from '@/components/common/Gradient';
import { IconButton } from '@/components/common/IconButton';
import { Input, LITERAL_TEXT_PROPS } from '@/components/common/Input';
import { Notice } from '@/components/common/Notice';
import { ScreenFooter } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';

import { FIGURE_CARD_CLEARANCE, FigureCard } from './FigureCard';

interface Props {
  flow: QuizFlow;
  view: IntroView;
}

export function QuizIntro({ flow, view, notice, onClose }: Props & { notice?: string; onClose(): void }) {
  const { intro, currentAttempt } = view;
  const header = (
    <GradientHeader style={styles.header}>
      <View style={styles.topRow}>
        <Brand isOnGradient />
        <IconButton icon="close" label="Close" variant="onHeader" onPress={onClose} />
      </View>
      <View style={layout.stack}>
        {intro.organization && <Text color="onHeader">{intro.organization}</Text>}
        <Text role="heading" variant="display" color="onHeader">
          {intro.title}
        </Text>
        {intro.description && (
          <Text variant="input" color="onHeader">
            {intro.description}
          </Text>
        )}
      </View>
    </GradientHeader>
  );
  return (
    <>
      <FormScrollView header={header} errorKey={view.nameError ?? view.requestError}>
        <FigureCard figures={listIntroFigures(intro)} />
        {view.hasUnsentAttempt && (
          <Notice tone="warning" icon="cloud-offline-outline" message={UNSENT_WARNING} />
        )}
        {notice && <Notice tone="info" icon="eye-outline" message={notice} />}
        {currentAttempt ? (
          <Notice tone="info" message={describeProgress(currentAttempt, intro)} />
        ) : (
          <NameForm flow={flow} view={view} />
        )}
      </FormScrollView>
      <StatusBarBackdrop />
      <ScreenFooter>
        {currentAttempt ? (
          <View style={[layout.fill, layout.stack]}>
            <Button
              label={`Continue as ${currentAttempt.participantName}`}
              onPress={() => flow.continueAttempt(currentAttempt)}
            />
            <Button label="I'm someone else" variant="outlined" onPress={() => flow.leaveAttempt()} />
          </View>
        ) : (
          <Button
            label={view.requestError ? 'Retry' : 'Start'}
            isBusy={view.isRequestPending}
            onPress={() => flow.startAttempt()}
            style={layout.grow}
          />
        )}
      </ScreenFooter>
    </>
  );
}

function NameForm({ flow, view }: Props) {
  return (
    <>
      <Field label="Your name" errorMessage={view.nameError}>
        <Input
          {...LITERAL_TEXT_PROPS}
          label="Your name"
          autoCapitalize="words"
          enterKeyHint="go"
          hasError={view.nameError !== null}
          value={view.participantName}
          onChangeText={(name) => flow.setParticipantName(name)}
          onSubmitEditing={() => flow.startAttempt()}
        />
      </Field>
      <Text variant="caption" color="textMuted">
        {getNameHint(view.intro)} {getStartHint(view.intro)}
      </Text>
      <FieldError message={view.requestError} />
      {view.otherAttempts.map((attempt) => (
        <Button
          key={attempt.id}
          label={`Continue as ${attempt.participantName}`}
          variant="outlined"
          onPress={() => flow.continueAttempt(attempt)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: FIGURE_CARD_CLEARANCE },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginBottom: 32 },
});
