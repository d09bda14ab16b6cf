import {useEffect} from 'react';
import {
  useBoardColumn,
  useBoardTotals,
  useColumnPrefetch,
} from '../../hooks/useBoard';
import {useChecklistPrefetch} from '../../hooks/useChecklist';
import {
  useAcknowledgeMoveConflicts,
  useMoveConflicts,
} from '../../hooks/useMoveConflicts';
import i18n from '../../locales';
import {showToast} from '../../stores/toastStore';
import {openRoute} from '../../navigation/openRoute';
import {STAGES, STAGES_BEFORE_SUBMISSION} from '../../utils/stages';

const OFFLINE_CHECKLISTS_PER_COLUMN = 10;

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

function ChecklistPrefetch({card}) {
  useChecklistPrefetch(card);
  return null;
}

function ColumnPrefetch({stage}) {
  const {items: cards} = useBoardColumn(stage);
  useColumnPrefetch(stage);
  return (
    STAGES_BEFORE_SUBMISSION.includes(stage) &&
    cards
      .slice(0, OFFLINE_CHECKLISTS_PER_COLUMN)
      .map(card => <ChecklistPrefetch key={card.id} card={card} />)
  );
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
