import { buildOptions, buildShortAnswer, type QuizOptions } from '@tests/support/testAuthor';

import { buildLongText } from './sampleText';

export interface Sample {
  organization: string;
  participantName: string;
  quiz: QuizOptions;
}

const SETTINGS = { timeLimitMin: 15, maxAttempts: 5, showAnswers: true, leaderboardOn: true };
const LONGEST_QUESTION = {
  stem: buildLongText(1000),
  options: buildOptions(...['*1', '2', '3', '4', '5', '6'].map((prefix) => prefix + buildLongText(499))),
  explanation: buildLongText(2000),
  tags: [...'0123456789'].map((digit) => digit + buildLongText(29)),
  points: 100,
};

/** The same four question types, with ordinary text and with the longest text that is allowed. */
export const SAMPLES: Record<'ordinary' | 'longest', Sample> = {
  ordinary: {
    organization: 'Northfield Academy',
    participantName: 'Mateo',
    quiz: {
      ...SETTINGS,
      title: 'Photosynthesis check-in',
      description: 'Light, leaves and glucose: what we covered this week.',
      questions: [
        {
          stem: 'Which gas do plants take in during photosynthesis?',
          options: buildOptions('Oxygen', '*Carbon dioxide', 'Nitrogen', 'Hydrogen'),
          difficulty: 'easy',
          tags: ['plants'],
        },
        {
          type: 'multiple_choice',
          stem: 'Select everything a plant needs to make glucose.',
          options: buildOptions('*Water', '*Light', 'Soil'),
          points: 2,
          tags: ['plants'],
        },
        { ...buildShortAnswer('stomata', 'stoma'), difficulty: 'hard', tags: ['leaves'] },
        {
          type: 'true_false',
          stem: 'Chlorophyll mostly absorbs green light.',
          options: buildOptions('True', '*False'),
          explanation: 'Leaves look green because they reflect green light.',
          tags: ['light'],
        },
      ],
    },
  },
  longest: {
    organization: buildLongText(80),
    participantName: buildLongText(40),
    quiz: {
      ...SETTINGS,
      timeLimitMin: 240,
      title: buildLongText(120),
      description: buildLongText(1000),
      questions: [
        LONGEST_QUESTION,
        { ...LONGEST_QUESTION, type: 'multiple_choice' },
        { ...LONGEST_QUESTION, type: 'short_answer', options: [], acceptedAnswers: [buildLongText(200)] },
        { ...LONGEST_QUESTION, type: 'true_false', options: buildOptions('True', '*False') },
      ],
    },
  },
};
