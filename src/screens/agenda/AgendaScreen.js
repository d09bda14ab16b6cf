import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Header,
  ListSkeleton,
  OfflineBanner,
  PagedList,
  Screen,
  SectionTitle,
} from '../../components';
import {useAgenda} from '../../hooks/useAgenda';
import {useOrganizations} from '../../hooks/useSession';
import {openTab} from '../../navigation/openRoute';
import {formatDay, getDaysUntil, toBrasiliaTime} from '../../utils/dates';
import AgendaEntryCard from './AgendaEntryCard';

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

export default function AgendaScreen({navigation}) {
  const {t} = useTranslation('agenda');
  const organizations = useOrganizations();
  const isConsultancy = organizations.length > 1;
  const query = useAgenda();
  const rows = useMemo(() => insertHeadings(query.items, t), [query.items, t]);

  return (
    <Screen>
      <Header
        hasBack
        eyebrow={
          isConsultancy
            ? t('organizationCount', {count: organizations.length})
            : organizations[0].legal_name
        }
        title={t('title')}
      />
      <OfflineBanner query={query} />
      <PagedList
        query={query}
        items={rows}
        getItemType={getRowType}
        skeleton={<ListSkeleton variant="row" count={6} />}
        renderItem={({item}) =>
          item.heading ? (
            <SectionTitle title={item.heading} />
          ) : (
            <AgendaEntryCard entry={item} hasOrganizationName={isConsultancy} />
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
