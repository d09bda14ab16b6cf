import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionBar, Banner, Button, ScreenScroll} from '../../../components';
import {useRefreshBoard} from '../../../hooks/useBoard';
import {useCurrentUser, useRole} from '../../../hooks/useSession';
import {FINAL_STAGES, getLockCode} from '../../../utils/stages';
import OutcomeSection from '../../outcome/OutcomeSection';
import MoveSheets from '../MoveSheets';
import {useCardMove} from '../useCardMove';
import BidSection from './BidSection';
import DeadlineSection from './DeadlineSection';
import HistorySection from './HistorySection';
import MergedCardsSection from './MergedCardsSection';
import NoticeSection from './NoticeSection';
import RemoveCardButton from './RemoveCardButton';

function NoticeButton({card}) {
  const {t} = useTranslation('board');
  const navigation = useNavigation();
  const openNotice = () =>
    navigation.navigate(
      'NoticeDetail',
      {noticeId: card.notice_id},
      {pop: true},
    );
  const editNotice = () =>
    navigation.navigate('EditManualCard', {opportunityId: card.id});
  return (
    <Button
      isExpanded
      variant="secondary"
      label={t(card.is_manual ? 'manual.edit' : 'detail.openNotice')}
      onPress={card.is_manual ? editNotice : openNotice}
    />
  );
}

export default function OverviewTab({card}) {
  const {t} = useTranslation('board');
  const {canEdit, isOwner} = useRole();
  const refreshBoard = useRefreshBoard();
  const move = useCardMove();
  const lockCode = getLockCode(card);
  const user = useCurrentUser();
  const isRemovable =
    card.stage_log.length === 1 &&
    !card.is_bid_from_sheet &&
    card.field_changes.every(change => change.by_user === user.id) &&
    (card.tasks ?? []).every(task => task.created_by === user.id);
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
        <OutcomeSection card={card} move={move} />
        <NoticeSection card={card} />
        <BidSection card={card} />
        <DeadlineSection card={card} />
        <MergedCardsSection mergedCards={card.merged_cards} />
        <HistorySection card={card} />
        {canEdit && isRemovable && <RemoveCardButton card={card} />}
      </ScreenScroll>
      {(canEdit || !card.is_manual) && (
        <ActionBar>
          <NoticeButton card={card} />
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
      )}
      <MoveSheets move={move} />
    </>
  );
}
