import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, EmptyState, PagedList} from '../../components';
import {useOrganizations} from '../../hooks/useSession';
import {findOrganization} from '../../stores/sessionStore';
import {spacing} from '../../styles';
import {useListPosition} from '../agenda/useListPosition';
import FeedSkeleton from '../feed/FeedSkeleton';
import {useApplyMatchAction} from '../feed/useApplyMatchAction';
import {useViewTracking} from '../feed/useViewTracking';
import ClientMatchCard from './ClientMatchCard';
import NewMatchToolbar from './NewMatchToolbar';
import {useCooldown} from './useCooldown';

// The next card takes the position of a removed one, under the second tap of a double tap.
const DOUBLE_TAP_INTERVAL_MS = 400;

export default function NewMatchList({
  query,
  visit,
  organizationId,
  laterCount,
  initialPosition,
  onOpen,
  onShowToday,
}) {
  const {t} = useTranslation('overview');
  const organizations = useOrganizations();
  const applyAction = useApplyMatchAction();
  const {isCoolingDown, startCooldown} = useCooldown(DOUBLE_TAP_INTERVAL_MS);
  const {getPosition, listProps} = useListPosition(initialPosition);
  const viewTrackingProps = useViewTracking(query.items, {
    isUnseen: () => true,
    // A view that precedes the visit's first response would remove its match.
    isEnabled: Boolean(visit.getParams().as_of),
  });

  function openMatch({org_id, notice_id}) {
    const params = {noticeId: notice_id};
    onOpen(
      {organizationId: org_id, name: 'NoticeDetail', params},
      getPosition(),
    );
  }

  function renderMatch({item: match}) {
    const client = findOrganization(organizations, match.org_id);
    return (
      <ClientMatchCard
        match={match}
        client={client}
        areButtonsDisabled={isCoolingDown}
        onOpen={openMatch}
        onAction={(_match, action) => {
          startCooldown();
          return applyAction(match, action, client.legal_name);
        }}
      />
    );
  }

  const hasMatches = query.items.length > 0;
  const header = (laterCount > 0 || hasMatches) && (
    <>
      {laterCount > 0 && (
        <Banner
          icon="sparkles"
          message={t('later', {count: laterCount})}
          actionLabel={t('common:actions.refresh')}
          onAction={visit.restart}
        />
      )}
      {hasMatches && (
        <NewMatchToolbar
          asOf={query.asOf}
          organizationId={organizationId}
          onMarked={visit.restart}
        />
      )}
    </>
  );

  return (
    <PagedList
      {...listProps}
      {...viewTrackingProps}
      query={query}
      renderItem={renderMatch}
      header={header}
      skeleton={
        <View style={styles.skeleton}>
          <FeedSkeleton />
        </View>
      }
      onRefresh={visit.restart}
      empty={
        laterCount === 0 && (
          <EmptyState
            illustration="feed"
            title={t('empty.matches.title')}
            message={t('empty.matches.message')}
            actionLabel={t('empty.matches.action')}
            onAction={onShowToday}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({skeleton: {paddingTop: spacing.lg}});
