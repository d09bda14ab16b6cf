import {useEffect} from 'react';
import {useBoardTotals, useColumnPrefetch} from '../../hooks/useBoard';
import {
  useAcknowledgeMoveConflicts,
  useMoveConflicts,
} from '../../hooks/useMoveConflicts';
import i18n from '../../locales';
import {showToast} from '../../stores/toastStore';
import {openRoute} from '../../navigation/openRoute';
import {STAGES} from '../../utils/stages';

function showConflictToast(conflicts) {
  const t = i18n.getFixedT(null, 'board');
  if (conflicts.length > 1) {
    showToast({
      message: t('conflict.several', {count: conflicts.length}),
      actionLabel: t('conflict.view'),
      onAction: () => openRoute({name: 'Home', params: {screen: 'Board'}}),
    });
    return;
  }
  const [conflict] = conflicts;
  showToast({
    message: t('conflict.single', {
      name: conflict.winning_user_name ?? t('conflict.anotherMember'),
      title: conflict.notice_title,
      stage: t(`stages.${conflict.winning_stage}`),
    }),
    actionLabel: t('conflict.view'),
    onAction: () =>
      openRoute({
        name: 'OpportunityDetail',
        params: {opportunityId: conflict.opportunity_id},
      }),
  });
}

function ColumnPrefetch({stage}) {
  useColumnPrefetch(stage);
  return null;
}

/** On every screen, keeps the board's offline copy current and reports lost conflicts. */
export default function BoardSync() {
  const {data: conflicts} = useMoveConflicts();
  const {mutate: acknowledgeConflicts} = useAcknowledgeMoveConflicts();
  useBoardTotals();

  useEffect(() => {
    if (conflicts?.length) {
      showConflictToast(conflicts);
      acknowledgeConflicts(conflicts);
    }
  }, [acknowledgeConflicts, conflicts]);

  return STAGES.map(stage => <ColumnPrefetch key={stage} stage={stage} />);
}
