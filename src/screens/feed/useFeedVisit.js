import {useNavigation} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useEffect, useMemo} from 'react';

let mountedVisit = null;

/** The id of the visit in progress, while the Feed is mounted. */
export function getFeedVisitId() {
  return mountedVisit?.getId();
}

/**
 * A match that the user sees keeps its mark until the visit ends: on leaving the
 * tab or the app, or with `restart`. Opening a notice does not end the visit.
 */
export function useFeedVisit() {
  const navigation = useNavigation();
  const visit = useMemo(() => {
    let id = randomUUID();
    return {
      getId: () => id,
      restart() {
        id = randomUUID();
      },
    };
  }, []);

  useEffect(() => {
    mountedVisit = visit;
    return () => {
      mountedVisit = null;
    };
  }, [visit]);
  useEffect(
    () => focusManager.subscribe(isFocused => isFocused || visit.restart()),
    [visit],
  );
  useEffect(
    () =>
      navigation.addListener('blur', ({target}) => {
        const {routes, index} = navigation.getState();
        if (routes[index].key !== target) {
          visit.restart();
        }
      }),
    [navigation, visit],
  );
  return visit;
}
