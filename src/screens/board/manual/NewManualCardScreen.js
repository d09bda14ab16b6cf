import {useEffect} from 'react';
import {useCreateManualCard} from '../../../hooks/useManualCards';
import ManualCardForm from './ManualCardForm';

export default function NewManualCardScreen({navigation}) {
  const creation = useCreateManualCard();
  const opportunityId = creation.data?.id;
  // Unlike `onSuccess`, an effect runs after the `DiscardGuard` has been disabled.
  useEffect(() => {
    if (opportunityId) {
      navigation.replace('OpportunityDetail', {opportunityId});
    }
  }, [navigation, opportunityId]);
  return <ManualCardForm mutation={creation} />;
}
