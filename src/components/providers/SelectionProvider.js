import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import { useOpenRoute } from '../hooks/useOpenRoute';
import { useStableCallback } from '../hooks/useStableCallback';

const SelectionContext = createContext(null);

/** Holds the callbacks of screens that wait for a picker; route params must stay serializable. */
export function SelectionProvider({ children }) {
  const [callbacksByRouteKey] = useState(() => new Map());
  return <SelectionContext value={callbacksByRouteKey}>{children}</SelectionContext>;
}

/**
 * Returns requestSelection(routeName, params, onSelect). It opens a picker route with the
 * additional param requesterKey. onSelect is not called if the user goes back.
 */
export function useSelectionRequest() {
  const callbacksByRouteKey = useContext(SelectionContext);
  const openRoute = useOpenRoute();
  const { key } = useRoute();

  return useStableCallback((routeName, params, onSelect) => {
    if (openRoute(routeName, { ...params, requesterKey: key })) {
      callbacksByRouteKey.set(key, onSelect);
    }
  });
}

/** Returns submitSelection(value), which returns to the route named by the param requesterKey. */
export function useSelectionResponse() {
  const callbacksByRouteKey = useContext(SelectionContext);
  const navigation = useNavigation();
  const requesterKey = useRoute().params?.requesterKey;

  return useStableCallback((value) => {
    const onSelect = callbacksByRouteKey.get(requesterKey);
    const { routes, index } = navigation.getState();
    const requesterIndex = routes.findIndex((route) => route.key === requesterKey);
    if (!onSelect || requesterIndex === -1 || requesterIndex === index) {
      return;
    }
    callbacksByRouteKey.delete(requesterKey);
    navigation.dispatch(StackActions.pop(index - requesterIndex));
    onSelect(value);
  });
}
