import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { BackHandler } from 'react-native';

/**
 * For a screen that is one step of its route. Android's back action calls `onBack`, and the swipe
 * of iOS, which can only pop the whole route, is disabled.
 */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const isIntercepted = onBack !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (!onBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  useEffect(() => {
    if (!isIntercepted) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isIntercepted, navigation]);
}
