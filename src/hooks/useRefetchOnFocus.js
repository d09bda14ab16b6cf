import {NavigationContext} from '@react-navigation/native';
import {useIsRestoring} from '@tanstack/react-query';
import {useContext, useEffect} from 'react';

/** Refetches `query` whenever its screen gains focus. Outside a screen it does nothing. */
export function useRefetchOnFocus({refetch, isEnabled}) {
  const navigation = useContext(NavigationContext);
  // The query fetches by itself once the stored cache has been restored.
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (!isEnabled || isRestoring) {
      return undefined;
    }
    return navigation?.addListener('focus', () =>
      refetch({cancelRefetch: false}),
    );
  }, [navigation, refetch, isEnabled, isRestoring]);
}
