import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow} from '../../components';
import {useRole} from '../../hooks/useSession';
import {openTab} from '../../navigation/openRoute';
import SaveSearchSheet from './SaveSearchSheet';
import {buildBuyerFilters, buildQuery} from './searchFilters';

const NO_TEXT = buildQuery('');

/** Leads from a notice to its buyer's page and other tenders. */
export default function BuyerActions({notice}) {
  const {t} = useTranslation('search');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const [followedFilters, setFollowedFilters] = useState(null);
  if (!notice.agency_cnpj) {
    return null;
  }
  const agencyFilters = buildBuyerFilters({...notice, unit_name: null});

  return (
    <>
      <ListCard>
        <ListRow
          icon="podium-outline"
          title={t('market:buyer.open')}
          subtitle={t('market:buyer.openHint')}
          onPress={() =>
            navigation.navigate('Buyer', {
              cnpj: notice.agency_cnpj,
              name: notice.agency,
            })
          }
        />
        <ListRow
          icon="business-outline"
          title={t('buyer.showTenders')}
          subtitle={notice.agency}
          onPress={() =>
            openTab(navigation, 'Search', {
              search: {query: NO_TEXT, filters: agencyFilters},
            })
          }
        />
        {canEdit && (
          <ListRow
            icon="notifications-outline"
            title={t('save.action.followAgency')}
            subtitle={t('buyer.followHint')}
            onPress={() => setFollowedFilters(agencyFilters)}
          />
        )}
        {canEdit && Boolean(notice.unit_name) && (
          <ListRow
            icon="git-branch-outline"
            title={t('save.action.followUnit')}
            subtitle={notice.unit_name}
            onPress={() => setFollowedFilters(buildBuyerFilters(notice))}
          />
        )}
      </ListCard>
      {followedFilters && (
        <SaveSearchSheet
          query={NO_TEXT}
          filters={followedFilters}
          onClose={() => setFollowedFilters(null)}
        />
      )}
    </>
  );
}
