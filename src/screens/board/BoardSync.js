import {Fragment, useEffect, useRef} from 'react';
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
import {usePriceSheetPrefetch} from '../../hooks/usePriceSheet';
import i18n from '../../locales';
import {showToast} from '../../stores/toastStore';
import {openRoute} from '../../navigation/openRoute';
import {
  STAGES,
  STAGES_BEFORE_SUBMISSION,
  TYPED_FIELDS,
} from '../../utils/stages';

const OFFLINE_DETAILS_PER_COLUMN = 10;
const STAGES_WITH_OFFLINE_SHEETS = ['preparing', 'submitted'];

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
    targetRouteName: 'UnsentChanges',
    onAction: () => openRoute({name: 'UnsentChanges'}),
  });
}

function ChecklistPrefetch({card}) {
  useChecklistPrefetch(card);
  return null;
}

function PriceSheetPrefetch({card}) {
  usePriceSheetPrefetch(card);
  return null;
}

function ColumnPrefetch({stage}) {
  const {items: cards} = useBoardColumn(stage);
  useColumnPrefetch(stage);
  return cards.slice(0, OFFLINE_DETAILS_PER_COLUMN).map(card => (
    <Fragment key={card.id}>
      {STAGES_BEFORE_SUBMISSION.includes(stage) && (
        <ChecklistPrefetch card={card} />
      )}
      {STAGES_WITH_OFFLINE_SHEETS.includes(stage) && (
        <PriceSheetPrefetch card={card} />
      )}
    </Fragment>
  ));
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
