import {useEffect, useRef} from 'react';
import {
  useBoardColumn,
  useBoardTotals,
  useColumnPrefetch,
} from '../../hooks/useBoard';
import {useChecklistPrefetch} from '../../hooks/useChecklist';
import {
  useMarkConflictsRead,
  useUnreadConflicts,
} from '../../hooks/useMoveConflicts';
import i18n from '../../locales';
import {showToast} from '../../stores/toastStore';
import {openRoute} from '../../navigation/openRoute';
import {
  STAGES,
  STAGES_BEFORE_SUBMISSION,
  TYPED_FIELDS,
} from '../../utils/stages';

const OFFLINE_CHECKLISTS_PER_COLUMN = 10;

function describeConflicts(conflicts, t) {
  if (conflicts.length > 1) {
    return t('conflict.several', {count: conflicts.length});
  }
  const [conflict] = conflicts;
  const isValueOnly =
    !conflict.to_stage && TYPED_FIELDS.some(name => conflict[name]);
  return t(isValueOnly ? 'conflict.singleValue' : 'conflict.single', {
    name: conflict.winning_user_name ?? t('conflict.anotherMember'),
    title: conflict.notice_title,
    stage: t(`stages.${conflict.winning_stage}`),
  });
}

function showConflictToast(conflicts) {
  const t = i18n.getFixedT(null, 'board');
  showToast({
    message: describeConflicts(conflicts, t),
    actionLabel: t('unsent.review'),
    onAction: () => openRoute({name: 'UnsentChanges'}),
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
  const conflicts = useUnreadConflicts();
  const {mutate: markRead} = useMarkConflictsRead();
  const reportedKeys = useRef(new Set());
  useBoardTotals();

  useEffect(() => {
    // A move can lose a second time, under the same id.
    const getKey = ({id, created_at}) => `${id}/${created_at}`;
    const newConflicts = (conflicts ?? []).filter(
      conflict => !reportedKeys.current.has(getKey(conflict)),
    );
    if (newConflicts.length > 0) {
      newConflicts.forEach(conflict =>
        reportedKeys.current.add(getKey(conflict)),
      );
      showConflictToast(newConflicts);
      markRead(newConflicts);
    }
  }, [conflicts, markRead]);

  return STAGES.map(stage => <ColumnPrefetch key={stage} stage={stage} />);
}
