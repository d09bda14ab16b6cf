import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Refetches `query` when the user returns to a screen that stayed mounted. */
export function useRefetchOnFocus({refetch, isEnabled}) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return navigation.addListener('focus', () =>
      refetch({cancelRefetch: false}),
    );
  }, [navigation, refetch, isEnabled]);
}
