import { NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { AuthorDataContext } from '@/context/AuthorDataContext';
import { useSessionState } from '@/context/ServicesContext';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { AttemptDetailScreen } from '@/screens/author/AttemptDetailScreen';
import { CardEditorScreen } from '@/screens/author/CardEditorScreen';
import { FlyerScreen } from '@/screens/author/FlyerScreen';
import { FullScreenQrScreen } from '@/screens/author/FullScreenQrScreen';
import { GenerateScreen } from '@/screens/author/GenerateScreen';
import { QuestionEditorScreen } from '@/screens/author/QuestionEditorScreen';
import { QuestionPickerScreen } from '@/screens/author/QuestionPickerScreen';
import { QuestionStatisticsScreen } from '@/screens/author/QuestionStatisticsScreen';
import { QuizBuilderScreen } from '@/screens/author/QuizBuilderScreen';
import { QuizPreviewScreen } from '@/screens/author/QuizPreviewScreen';
import { ResultsScreen } from '@/screens/author/ResultsScreen';
import { ShareScreen } from '@/screens/author/ShareScreen';
import { UncountedAttemptsScreen } from '@/screens/author/UncountedAttemptsScreen';
import { JoinScreen } from '@/screens/participant/JoinScreen';
import { TakeQuizScreen } from '@/screens/participant/TakeQuizScreen';

import { HomeTabs } from './HomeTabs';
import { createLinking } from './linking';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator({ theme }: { theme: Theme }) {
  const session = useSessionState();
  if (session.status === 'restoring') return null;
  const authorData = session.status === 'signedIn' ? session.data : null;
  return (
    <AuthorDataContext value={authorData}>
      <NavigationContainer
        theme={theme}
        linking={createLinking(authorData ? 'Home' : 'SignIn')}
        onReady={hideSplashScreen}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {authorData ? (
            <>
              <Stack.Screen name="Home" component={HomeTabs} />
              <Stack.Screen name="QuestionEditor" component={QuestionEditorScreen} />
              <Stack.Screen name="QuestionPicker" component={QuestionPickerScreen} />
              <Stack.Screen name="Generate" component={GenerateScreen} />
              <Stack.Screen name="CardEditor" component={CardEditorScreen} />
              <Stack.Screen name="QuizBuilder" component={QuizBuilderScreen} />
              <Stack.Screen name="QuizPreview" component={QuizPreviewScreen} />
              <Stack.Screen name="Share" component={ShareScreen} />
              <Stack.Screen name="FullScreenQr" component={FullScreenQrScreen} />
              <Stack.Screen name="Flyer" component={FlyerScreen} />
              <Stack.Screen name="Results" component={ResultsScreen} />
              <Stack.Screen name="UncountedAttempts" component={UncountedAttemptsScreen} />
              <Stack.Screen name="AttemptDetail" component={AttemptDetailScreen} />
              <Stack.Screen name="QuestionStatistics" component={QuestionStatisticsScreen} />
            </>
          ) : (
            <Stack.Screen name="SignIn" component={SignInScreen} />
          )}
          <Stack.Screen name="Join" component={JoinScreen} />
          {/* From iOS 26, a swipe anywhere on the screen would leave a running quiz. */}
          <Stack.Screen
            name="TakeQuiz"
            component={TakeQuizScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </AuthorDataContext>
  );
}
