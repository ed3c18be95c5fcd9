import { formatCount } from '@core/formatting';
import { useState } from 'react';

import { ChoiceSheet } from '@/components/common/ChoiceSheet';
import { ListGroup, ListRow, SwitchRow } from '@/components/common/List';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { QuizFormHandle } from '@/hooks/useQuizForm';
import { ATTEMPT_LIMITS } from '@/utils/quizForm';

import { TimeLimitSheet } from './TimeLimitSheet';

const ATTEMPT_CHOICES = [
  { value: null, label: 'Unlimited' },
  ...ATTEMPT_LIMITS.map((limit) => ({ value: limit, label: formatCount(limit, 'attempt') })),
];

export function QuizSettings({ quizForm: { form, values } }: { quizForm: QuizFormHandle }) {
  const { setValue } = form;
  const [sheet, setSheet] = useState<'timeLimit' | 'attempts' | null>(null);
  return (
    <>
      <Text role="heading" variant="subheading">
        Settings
      </Text>
      <ListGroup>
        <ListRow
          icon="time-outline"
          label="Time limit"
          value={values.timeLimitMin ? `${values.timeLimitMin} min` : 'None'}
          onPress={() => setSheet('timeLimit')}
        />
        <ListRow
          icon="repeat-outline"
          label="Attempts"
          value={String(values.maxAttempts ?? 'Unlimited')}
          onPress={() => setSheet('attempts')}
        />
        <SwitchRow
          icon="shuffle-outline"
          label="Shuffle questions"
          value={values.shuffle}
          onChange={(isOn) => setValue('shuffle', isOn)}
        />
        <SwitchRow
          icon="checkmark-done-outline"
          label="Show answers after submit"
          value={values.showAnswers}
          onChange={(isOn) => setValue('showAnswers', isOn)}
        />
        <SwitchRow
          icon="trophy-outline"
          label="Leaderboard"
          value={values.leaderboardOn}
          onChange={(isOn) => setValue('leaderboardOn', isOn)}
        />
      </ListGroup>
      {sheet === 'timeLimit' && (
        <TimeLimitSheet
          value={values.timeLimitMin}
          onChange={(minutes) => setValue('timeLimitMin', minutes)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'attempts' && (
        <ChoiceSheet
          title="Attempts"
          choices={ATTEMPT_CHOICES}
          value={values.maxAttempts}
          onChange={(limit) => setValue('maxAttempts', limit)}
          onClose={() => setSheet(null)}
        >
          <Notice
            tone="info"
            message="Attempts count per device or browser, not per name. People who share a tablet also share its attempts."
          />
        </ChoiceSheet>
      )}
    </>
  );
}
