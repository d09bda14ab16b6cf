import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, ListRow} from '../../components';
import {useCompetitors} from '../../hooks/useMarket';
import {spacing} from '../../styles';
import {joinParts} from '../../utils/text';
import {createPartyOpener} from '../prices/PartyLinkRow';
import {formatPartyName} from '../prices/priceText';
import ExpandableRows from './ExpandableRows';
import {describeDiscount, formatCountOf} from './marketText';
import RankTile from './RankTile';

const COLLAPSED_COUNT = 3;

function CompetitorRow({competitor, rank}) {
  const {t} = useTranslation('market');
  const {buyer_purchase_count: buyerCount, state_purchase_count: stateCount} =
    competitor;
  return (
    <ListRow
      leading={<RankTile rank={rank} />}
      title={formatPartyName(competitor)}
      subtitle={joinParts(
        formatCountOf('wins', competitor.purchase_count),
        stateCount > 0 && t('competitors.inState', {count: stateCount}),
        describeDiscount(competitor),
      )}
      onPress={createPartyOpener(useNavigation(), 'supplier', competitor)}
      style={styles.row}>
      {buyerCount > 0 && (
        <Badge
          tone="warning"
          isUppercase={false}
          label={t('competitors.withBuyer', {count: buyerCount})}
          style={styles.badge}
        />
      )}
    </ListRow>
  );
}

function getBasisKey(competitors, isItem) {
  if (competitors.basis === 'trade') {
    return 'trade';
  }
  if (isItem) {
    return 'item';
  }
  return competitors.is_matched_items_only ? 'matchedItems' : 'items';
}

/** For an item, or without `itemNumber` for the tender. Renders nothing when none is known. */
export default function CompetitorsCard({noticeId, itemNumber}) {
  const {t} = useTranslation('market');
  const competitors = useCompetitors(noticeId, itemNumber);
  if (!competitors?.items.length) {
    return null;
  }
  const basisKey = getBasisKey(competitors, itemNumber !== undefined);
  return (
    <ExpandableRows
      title={t('competitors.title')}
      subtitle={t(`competitors.basis.${basisKey}`)}
      footnote={t('competitors.order')}
      collapsedCount={COLLAPSED_COUNT}
      rows={competitors.items.map((competitor, index) => (
        <CompetitorRow key={index} competitor={competitor} rank={index + 1} />
      ))}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
  badge: {marginTop: 2},
});
