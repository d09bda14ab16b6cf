import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListSkeleton, PagedList, SectionTitle} from '../../components';
import {useOrganizations} from '../../hooks/useSession';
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

/** Inserts a heading row before each day of `entries`, which are grouped by date. */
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

/** `onOpen(route, position)` gets the entry's route and a later list's `initialPosition`. */
export default function AgendaList({
  query,
  entries = query.items,
  empty,
  initialPosition,
  onOpen,
}) {
  const {t} = useTranslation('agenda');
  const isConsultancy = useOrganizations().length > 1;
  const rows = useMemo(() => insertHeadings(entries, t), [entries, t]);
  const {getPosition, listProps} = useListPosition(initialPosition);
  const openEntry = entry =>
    onOpen(
      {...getTargetRoute(entry), organizationId: entry.org_id},
      getPosition(),
    );

  return (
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
      empty={empty}
    />
  );
}
