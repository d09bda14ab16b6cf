import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Banner,
  Button,
  EmptyState,
  Header,
  QueryView,
  Screen,
  ScreenScroll,
} from '../../../components';
import {useRefreshBoard} from '../../../hooks/useBoard';
import {useOpportunity} from '../../../hooks/useOpportunities';
import {
  useClientName,
  useCurrentUser,
  useRole,
} from '../../../hooks/useSession';
import {openTab} from '../../../navigation/openRoute';
import {getErrorCode} from '../../../utils/errors';
import {
  FINAL_STAGES,
  getLockCode,
  STAGES_WITH_REASON,
} from '../../../utils/stages';
import {joinParts} from '../../../utils/text';
import {formatModality} from '../../notice/noticeText';
import Checklist from '../../vault/Checklist';
import MoveSheets from '../MoveSheets';
import SyncBanners from '../SyncBanners';
import {useCardMove} from '../useCardMove';
import BidSection from './BidSection';
import DeadlineSection from './DeadlineSection';
import HistorySection from './HistorySection';
import MergedCardsSection from './MergedCardsSection';
import NotesSection from './NotesSection';
import NoticeSection from './NoticeSection';
import RemoveCardButton from './RemoveCardButton';

function OpportunityDetail({card, navigation}) {
  const {t} = useTranslation('board');
  const {canEdit, isOwner} = useRole();
  const refreshBoard = useRefreshBoard();
  const move = useCardMove();
  const lockCode = getLockCode(card);
  const user = useCurrentUser();
  const isRemovable =
    card.stage_log.length === 1 &&
    card.field_changes.every(change => change.by_user === user.id);
  const canReopen = isOwner && FINAL_STAGES.includes(card.stage);

  return (
    <>
      <ScreenScroll onRefresh={refreshBoard}>
        {canEdit && lockCode && !canReopen && (
          <Banner
            icon="lock-closed-outline"
            message={t(`errors.${lockCode}`)}
          />
        )}
        <NoticeSection card={card} />
        <BidSection card={card} />
        <DeadlineSection card={card} />
        {!STAGES_WITH_REASON.includes(card.stage) && (
          <Checklist opportunityId={card.id} />
        )}
        <MergedCardsSection mergedCards={card.merged_cards} />
        <NotesSection notice={card.notice} />
        <HistorySection card={card} />
        {canEdit && isRemovable && <RemoveCardButton card={card} />}
      </ScreenScroll>
      <ActionBar>
        <Button
          isExpanded
          variant="secondary"
          label={t('detail.openNotice')}
          onPress={() =>
            navigation.navigate(
              'NoticeDetail',
              {noticeId: card.notice_id},
              {pop: true},
            )
          }
        />
        {canEdit && !lockCode && (
          <Button
            isExpanded
            icon="swap-horizontal"
            label={t('move.action')}
            onPress={() => move.chooseStage(card)}
          />
        )}
        {canReopen && (
          <Button
            isExpanded
            icon="lock-open-outline"
            label={t('detail.reopen')}
            disabled={card.isPending}
            onPress={() => move.confirmReopen(card)}
          />
        )}
      </ActionBar>
      <MoveSheets move={move} />
    </>
  );
}

export default function OpportunityDetailScreen({navigation, route}) {
  const {t} = useTranslation('board');
  const query = useOpportunity(route.params.opportunityId);
  const clientName = useClientName();
  const notice = query.data?.notice;
  return (
    <Screen>
      <Header
        hasBack
        title={t('detail.title')}
        eyebrow={joinParts(clientName, notice && formatModality(notice))}
      />
      {getErrorCode(query.error) === 'opportunity_not_found' ? (
        <EmptyState
          illustration="board"
          title={t('errors.opportunity_not_found')}
          actionLabel={t('dashboard:empty.action')}
          onAction={() => openTab(navigation, 'Board')}
        />
      ) : (
        <>
          <SyncBanners query={query} />
          <QueryView query={query}>
            {card => (
              <OpportunityDetail
                key={card.id}
                card={card}
                navigation={navigation}
              />
            )}
          </QueryView>
        </>
      )}
    </Screen>
  );
}
