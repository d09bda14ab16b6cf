import {useTranslation} from 'react-i18next';
import {Card, SectionTitle, Timeline} from '../../../components';
import {formatDateTime} from '../../../utils/dates';
import {joinParts} from '../../../utils/text';
import {formatCardValue} from '../cardValues';

/** Returns the stage log's entries and the edits between them, oldest first, each with its `changes`. */
function listActions({stage_log, field_changes}) {
  const actionsById = new Map();
  // The log keeps its own order, which a merge or a wrong clock can set against the times.
  let sortTime = 0;
  for (const entry of stage_log) {
    sortTime = Math.max(sortTime, Date.parse(entry.at));
    actionsById.set(entry.id, {...entry, sortTime, changes: []});
  }
  for (const change of field_changes) {
    const id = change.action_id;
    if (!actionsById.has(id)) {
      actionsById.set(id, {
        ...change,
        id,
        kind: 'edited',
        sortTime: Date.parse(change.at),
        changes: [],
      });
    }
    actionsById.get(id).changes.push(change);
  }
  return [...actionsById.values()].sort(
    (first, second) => first.sortTime - second.sortTime,
  );
}

function describeChange(change, t) {
  const {field, old_value, new_value} = change;
  const isAssignee = field === 'assignee_id';
  const formatValue = (value, assigneeName) =>
    isAssignee
      ? (assigneeName ?? t('log.byFormerMember'))
      : formatCardValue(field, value);
  const texts = {
    field: t(isAssignee ? 'assignee.label' : `fields.${field}`),
    oldValue: formatValue(old_value, change.old_assignee_name),
    value: formatValue(new_value, change.new_assignee_name),
  };
  if (!new_value) {
    return t('log.valueCleared', texts);
  }
  return t(old_value ? 'log.valueChanged' : 'log.valueSet', texts);
}

function describeAuthor({kind, by_user_name}, t) {
  if (kind === 'system') {
    return t('log.bySystem');
  }
  // An edit without an author was made by the system or by a deleted account.
  return by_user_name ?? (kind !== 'edited' && t('log.byFormerMember'));
}

function describeAction(action, isCurrentStage, t) {
  const lines = [
    ...action.changes.map(change => describeChange(change, t)),
    joinParts(describeAuthor(action, t), action.isPending && t('card.pending')),
  ];
  const stageState = isCurrentStage ? 'current' : 'done';
  const statesByKind = {system: 'error', edited: 'upcoming'};
  return {
    key: action.id,
    title: t(`log.${action.kind}`, {
      stage: action.to_stage && t(`stages.${action.to_stage}`),
    }),
    subtitle: lines.filter(Boolean).join('\n'),
    date: formatDateTime(action.at),
    state: statesByKind[action.kind] ?? stageState,
  };
}

export default function HistorySection({card}) {
  const {t} = useTranslation('board');
  const currentEntryId = card.stage_log.at(-1)?.id;
  const entries = listActions(card)
    .reverse()
    .map(action => describeAction(action, action.id === currentEntryId, t));
  return (
    <>
      <SectionTitle title={t('detail.history')} />
      <Card>
        <Timeline entries={entries} />
      </Card>
    </>
  );
}
