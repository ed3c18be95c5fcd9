import { CommonActions, useNavigation } from '@react-navigation/native';

/** Returns a function that appends questions to the quiz being built, if builderRouteKey names one. */
export function useAddToBuilder(builderRouteKey: string | undefined): (questionIds: string[]) => void {
  const navigation = useNavigation();
  return (addedQuestionIds) => {
    if (builderRouteKey)
      navigation.dispatch({ ...CommonActions.setParams({ addedQuestionIds }), source: builderRouteKey });
  };
}
