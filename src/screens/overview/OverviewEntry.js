import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Icon, ListRow} from '../../components';
import {useTodayAgenda} from '../../hooks/useAgenda';
import {sumCounts, useOverviewCounts} from '../../hooks/useOverview';
import {useOrganizations} from '../../hooks/useSession';
import {spacing} from '../../styles';
import {describeCounts} from './countText';

function EntryCard({feedVisit, organizationCount}) {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  const {data: counts} = useOverviewCounts(feedVisit);
  const today = useTodayAgenda();
  const subtitle =
    counts && today.data
      ? describeCounts(
          {matchCount: sumCounts(counts), entryCount: today.items.length},
          t,
        )
      : t('entry.subtitle');
  return (
    <Card isPadded={false} onPress={() => navigation.navigate('Overview')}>
      <ListRow
        hasChevron
        leading={<Icon name="layers-outline" color="primary" />}
        title={t('entry.title', {count: organizationCount})}
        subtitle={subtitle}
        style={styles.row}
      />
    </Card>
  );
}

/** The Feed's link to the overview. A user with one organization gets none. */
export default function OverviewEntry({feedVisit}) {
  const {length} = useOrganizations();
  return (
    length > 1 && <EntryCard feedVisit={feedVisit} organizationCount={length} />
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm, paddingHorizontal: spacing.md},
});
