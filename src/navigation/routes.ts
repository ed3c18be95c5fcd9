import type { UncountedStatus } from '@core/api/generated';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QuizFormValues } from '@/utils/quizForm';

/** builderRouteKey names the QuizBuilder route that receives the questions that a screen produces. */
export type StackParamList = {
  SignIn: undefined;
  Join: undefined;
  TakeQuiz: { shareCode: string };
  Home: undefined;
  QuestionEditor: { questionId?: string; builderRouteKey?: string };
  QuestionPicker: { builderRouteKey: string; questionIds: string[] };
  Generate: { builderRouteKey?: string };
  CardEditor: { cardId: string };
  QuizBuilder: { quizId?: string; addedQuestionIds?: string[] };
  QuizPreview: { quizId: string } | { values: QuizFormValues };
  Share: { quizId: string };
  FullScreenQr: { quizId: string };
  Flyer: { quizId: string };
  Results: { quizId: string };
  UncountedAttempts: { quizId: string; status: UncountedStatus };
  AttemptDetail: { quizId: string; attemptId: string };
  QuestionStatistics: { quizId: string; questionId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
