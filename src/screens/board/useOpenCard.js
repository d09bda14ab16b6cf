import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

export function useOpenCard() {
  const navigation = useNavigation();
  return useCallback(
    card => navigation.navigate('OpportunityDetail', {opportunityId: card.id}),
    [navigation],
  );
}
