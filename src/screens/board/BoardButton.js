import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {
  useCreateOpportunity,
  useDeleteOpportunity,
  useNoticeOpportunity,
} from '../../hooks/useOpportunities';
import {useRole} from '../../hooks/useSession';
import {showErrorToast, showToast} from '../../stores/toastStore';

function showBoardError(error) {
  showErrorToast(error, 'board');
}

/** Adds the notice to the board, or opens the card that it already has. */
export default function BoardButton({noticeId}) {
  const {t} = useTranslation('board');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const {data: opportunity, isLoading} = useNoticeOpportunity(noticeId);
  const creation = useCreateOpportunity();
  const deletion = useDeleteOpportunity();

  function offerUndo(card) {
    if (card.wasOnBoard) {
      showToast({message: t('button.alreadyAdded')});
      return;
    }
    showToast({
      message: t('button.added'),
      actionLabel: t('common:actions.undo'),
      onAction: () => deletion.mutateAsync(card).catch(showBoardError),
    });
  }

  if (!canEdit) {
    return null;
  }
  if (opportunity) {
    return (
      <Button
        isExpanded
        variant="secondary"
        label={t('button.open', {stage: t(`stages.${opportunity.stage}`)})}
        onPress={() =>
          navigation.navigate(
            'OpportunityDetail',
            {opportunityId: opportunity.id},
            {pop: true},
          )
        }
      />
    );
  }
  return (
    <Button
      isExpanded
      icon="add"
      label={t('button.add')}
      disabled={isLoading}
      isBusy={creation.isPending}
      onPress={() =>
        creation.mutate(noticeId, {
          onSuccess: offerUndo,
          onError: showBoardError,
        })
      }
    />
  );
}
