import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns openRoute(name, params), which pushes a route and returns whether it did.
 * The second press of a double tap finds the screen unfocused and is ignored.
 */
export function useOpenRoute() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      const isFocused = navigation.isFocused();
      if (isFocused) {
        navigation.push(name, params);
      }
      return isFocused;
    },
    [navigation],
  );
}
