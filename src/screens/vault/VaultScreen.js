import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  FloatingButton,
  GroupedRow,
  groupRows,
  Header,
  IconText,
  ListSkeleton,
  OfflineBanner,
  OrganizationSwitcher,
  PagedList,
  PremiumBanner,
  Screen,
  SearchInput,
} from '../../components';
import {useExpiryImpact} from '../../hooks/useChecklist';
import {useDocuments, useVaultSummary} from '../../hooks/useDocuments';
import {useOrganizations, useRole} from '../../hooks/useSession';
import {usePendingUploads} from '../../offline/uploadList';
import DocumentRow from './DocumentRow';
import {filterDocuments} from './filterDocuments';
import PendingUploads from './PendingUploads';
import StatusTiles, {countOtherDocuments} from './StatusTiles';

// A shorter list fits on the screen.
const MIN_SEARCHABLE_COUNT = 6;

function EmptyVault({status, searchText, onClearFilters, onAdd}) {
  const {t} = useTranslation('vault');
  const {canEdit} = useRole();
  if (status || searchText) {
    return (
      <EmptyState
        illustration="vault"
        title={
          searchText
            ? t('empty.search', {text: searchText})
            : t(`empty.${status}`)
        }
        actionLabel={t('empty.showAll')}
        onAction={onClearFilters}
      />
    );
  }
  return (
    <EmptyState
      illustration="vault"
      title={t('empty.title')}
      message={t(canEdit ? 'empty.message' : 'empty.viewerMessage')}
      actionLabel={canEdit && t('empty.action')}
      actionIcon="add"
      onAction={onAdd}
    />
  );
}

export default function VaultScreen({navigation}) {
  const {t} = useTranslation('vault');
  const {canEdit} = useRole();
  const hasSeveralOrganizations = useOrganizations().length > 1;
  const [status, setStatus] = useState(null);
  const [searchText, setSearchText] = useState('');
  const documents = useDocuments();
  const summary = useVaultSummary();
  const impact = useExpiryImpact();
  const uploads = usePendingUploads();

  const rows = groupRows(
    filterDocuments(t, documents.items, {status, searchText}),
    document => document.type,
  );
  const renderRow = useCallback(
    ({item: {item: document, isFirst, isLast}}) => (
      <GroupedRow
        title={t(`sections.${document.type}`)}
        isFirst={isFirst}
        isLast={isLast}>
        <DocumentRow
          document={document}
          affectedCount={impact.data?.[document.id]}
        />
      </GroupedRow>
    ),
    [impact.data, t],
  );
  const openForm = () => navigation.navigate('DocumentForm');
  const hasUploads = uploads.length > 0;
  const hasAddButton = canEdit && (rows.length > 0 || hasUploads);
  const hasPremiumBanner = canEdit && summary.isFull;
  const hasSearch =
    documents.items.length >= MIN_SEARCHABLE_COUNT || Boolean(searchText);
  const otherCount = countOtherDocuments(documents.items);
  const hasOtherCount = otherCount > 0 && !status && !searchText;
  const usage =
    summary.freeLimit !== null &&
    t('usage', {used: summary.documentCount, limit: summary.freeLimit});

  return (
    <Screen>
      <Header
        title={t('title')}
        eyebrow={hasSeveralOrganizations ? <OrganizationSwitcher /> : usage}>
        <StatusTiles
          documents={documents.data && documents.items}
          selectedStatus={status}
          onSelect={setStatus}
        />
      </Header>
      <OfflineBanner query={documents} />
      <PagedList
        key={status}
        query={documents}
        items={rows}
        gap={0}
        renderItem={renderRow}
        hasFloatingButton={hasAddButton}
        onRefresh={() =>
          Promise.all(
            [documents, summary, impact].map(query => query.refetch()),
          )
        }
        header={
          (hasOtherCount || hasSearch || hasPremiumBanner || hasUploads) && (
            <>
              {hasOtherCount && (
                <IconText icon="information-circle-outline">
                  {t('tiles.others', {count: otherCount})}
                </IconText>
              )}
              {hasSearch && (
                <SearchInput
                  value={searchText}
                  placeholder={t('search')}
                  onChangeText={setSearchText}
                />
              )}
              {hasPremiumBanner && <PremiumBanner feature="vault" />}
              {hasUploads && <PendingUploads uploads={uploads} />}
            </>
          )
        }
        skeleton={<ListSkeleton variant="row" count={6} />}
        empty={
          !hasUploads && (
            <EmptyVault
              status={status}
              searchText={searchText.trim()}
              onClearFilters={() => {
                setStatus(null);
                setSearchText('');
              }}
              onAdd={openForm}
            />
          )
        }
      />
      {hasAddButton && (
        <FloatingButton
          icon="add"
          label={t('common:actions.add')}
          onPress={openForm}
        />
      )}
    </Screen>
  );
}
