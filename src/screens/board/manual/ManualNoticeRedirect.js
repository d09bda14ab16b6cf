import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {QueryView} from '../../../components';
import {useNoticeOpportunity} from '../../../hooks/useOpportunities';

/** Replaces the notice screen with the card, which is all that a manual notice has. */
export default function ManualNoticeRedirect({noticeId, tab}) {
  const navigation = useNavigation();
  const query = useNoticeOpportunity(noticeId);
  const opportunityId = query.data?.id;
  useEffect(() => {
    if (opportunityId) {
      navigation.replace('OpportunityDetail', {
        opportunityId,
        tab: tab === 'notes' ? tab : 'overview',
      });
    }
  }, [navigation, opportunityId, tab]);
  return <QueryView query={query}>{() => null}</QueryView>;
}
