import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Chip,
  EmptyState,
  Header,
  IconText,
  ListSkeleton,
  OfflineBanner,
  PagedList,
  Screen,
  SectionTitle,
} from '../../components';
import {useAgenda} from '../../hooks/useAgenda';
import {useOrganizations} from '../../hooks/useSession';
import {openRoute, openTab} from '../../navigation/openRoute';
import {spacing} from '../../styles';
import {formatDay, getDaysUntil, toBrasiliaTime} from '../../utils/dates';
import AgendaEntryCard from './AgendaEntryCard';
import {useListPosition} from './useListPosition';

function formatHeading(date, t) {
  const dayCount = getDaysUntil(date);
  if (dayCount < 0) {
    return t('overdue');
  }
  const nameKey =
    ['today', 'tomorrow'][dayCount] ?? `weekdays.${toBrasiliaTime(date).day()}`;
  return `${t(nameKey)}, ${formatDay(date)}`;
}

/** Inserts a heading row before each day of `entries`, which are sorted by date. */
function insertHeadings(entries, t) {
  const headings = entries.map(entry => formatHeading(entry.due_date, t));
  return entries.flatMap((entry, index) => {
    const heading = headings[index];
    return heading === headings[index - 1]
      ? [entry]
      : [{id: `heading-${entry.due_date}`, heading}, entry];
  });
}

function getRowType(row) {
  return row.heading ? 'heading' : 'entry';
}

function getTargetRoute({document_id, opportunity_id, task_id}) {
  if (document_id) {
    return {name: 'DocumentDetail', params: {documentId: document_id}};
  }
  const tab = task_id ? 'tasks' : undefined;
  return {
    name: 'OpportunityDetail',
    params: {opportunityId: opportunity_id, tab},
  };
}

export default function AgendaScreen({navigation, route}) {
  const {t} = useTranslation('agenda');
  const organizations = useOrganizations();
  const isConsultancy = organizations.length > 1;
  const query = useAgenda();
  const rows = useMemo(() => insertHeadings(query.items, t), [query.items, t]);
  const {getPosition, listProps} = useListPosition(route.params?.position);
  const openEntry = entry =>
    openRoute({
      ...getTargetRoute(entry),
      organizationId: entry.org_id,
      originName: 'Agenda',
      originParams: {position: getPosition()},
    });

  return (
    <Screen>
      <Header
        hasBack
        eyebrow={
          isConsultancy
            ? t('organizationCount', {count: organizations.length})
            : organizations[0].legal_name
        }
        title={t('title')}>
        <View style={styles.toolbar}>
          <IconText icon="time-outline" color="onHeaderMuted">
            {t('timeZone')}
          </IconText>
          <Chip
            isOnHeader
            icon="sync-outline"
            label={t('calendar.title')}
            onPress={() => navigation.navigate('CalendarSubscription')}
          />
        </View>
      </Header>
      <OfflineBanner query={query} />
      <PagedList
        {...listProps}
        query={query}
        items={rows}
        getItemType={getRowType}
        skeleton={<ListSkeleton variant="row" count={6} />}
        renderItem={({item}) =>
          item.heading ? (
            <SectionTitle title={item.heading} />
          ) : (
            <AgendaEntryCard
              entry={item}
              hasOrganizationName={isConsultancy}
              onOpen={openEntry}
            />
          )
        }
        empty={
          <EmptyState
            illustration="calendar"
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('empty.action')}
            onAction={() => openTab(navigation, 'Feed')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
});
