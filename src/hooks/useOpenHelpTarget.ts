import type { HelpTarget } from '@boothline/domain/src/help';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Pushes a screen even from another guide, so that Back returns to the link. */
export function useOpenHelpTarget(): (target: HelpTarget) => void {
  const navigation = useNavigation();
  return useCallback(
    (target) =>
      navigation.dispatch(StackActions.push('boothId' in target ? 'BoothDetail' : 'Guide', target)),
    [navigation],
  );
}
