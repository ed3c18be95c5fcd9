import { APP_SCHEME, findLinkedCode } from '@core/shareCode';
import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';

import { getServerOrigin } from '@/services/api/client';

import type { StackParamList } from './routes';

/** Opens /q/{shareCode} from the app's scheme, a Universal Link or an App Link. Other links are ignored. */
export function createLinking(homeRouteName: 'Home' | 'SignIn'): LinkingOptions<StackParamList> {
  return {
    prefixes: [`${APP_SCHEME}://`, createURL('/'), getServerOrigin()],
    // The default gives up after 150 ms, which drops the link on a slow cold start.
    getInitialURL: getLinkingURL,
    // A cold start builds this state, so that closing the quiz has a screen to return to.
    getStateFromPath(path) {
      const shareCode = findLinkedCode(`/${path}`);
      return shareCode
        ? { routes: [{ name: homeRouteName }, { name: 'TakeQuiz', params: { shareCode } }] }
        : undefined;
    },
    // With initialRouteName, a warm start opens the quiz on top of the current screens instead of resetting.
    config: { initialRouteName: homeRouteName, screens: { TakeQuiz: 'q/:shareCode' } },
  };
}
