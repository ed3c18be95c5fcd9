import { useSessionState } from '@/context/ServicesContext';
import { useStackNavigation } from '@/navigation/routes';

/** Returns a function that leaves a participant's screen, even if an ended session removed those under it. */
export function useLeavePublicScreen(): () => void {
  const navigation = useStackNavigation();
  const { status } = useSessionState();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace(status === 'signedIn' ? 'Home' : 'SignIn');
}
