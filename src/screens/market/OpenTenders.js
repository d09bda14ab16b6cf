import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ScreenScroll} from '../../components';
import {openTab} from '../../navigation/openRoute';
import NoticeCard from '../notice/NoticeCard';
import {buildBuyerFilters, buildQuery} from '../search/searchFilters';
import {formatPartyName} from '../prices/priceText';
import {formatCountOf} from './marketText';

/** A buyer's nearest deadlines, and a link to all of its tenders in Search. */
export default function OpenTenders({profile, onRefresh}) {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const {open_tenders: tenders, open_tender_count: count} = profile;

  function openSearch() {
    const filters = buildBuyerFilters({
      agency_cnpj: profile.cnpj,
      agency: formatPartyName(profile),
    });
    openTab(navigation, 'Search', {search: {query: buildQuery(''), filters}});
  }

  return (
    <ScreenScroll onRefresh={onRefresh}>
      {count === 0 && (
        <EmptyState
          illustration="calendar"
          title={t('buyer.noTenders.title')}
          message={t('buyer.noTenders.message')}
          actionLabel={t('buyer.noTenders.action')}
          onAction={openSearch}
        />
      )}
      {tenders.map(notice => (
        <NoticeCard
          key={notice.id}
          notice={notice}
          onPress={() =>
            navigation.navigate('NoticeDetail', {noticeId: notice.id})
          }
        />
      ))}
      {count > tenders.length && (
        <Button
          variant="secondary"
          label={formatCountOf('allTenders', count)}
          onPress={openSearch}
        />
      )}
    </ScreenScroll>
  );
}
