import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, IconText, ListRow, Touchable} from '../../components';
import {useRole} from '../../hooks/useSession';
import {useUpdateTask} from '../../hooks/useTasks';
import {showErrorToast} from '../../stores/toastStore';
import {spacing} from '../../styles';
import {formatDateTime} from '../../utils/dates';
import {formatDueTime, getDueColor, isOverdue} from '../../utils/tasks';
import {joinParts} from '../../utils/text';

function OpenTaskDetails({task}) {
  const {t} = useTranslation('tasks');
  return (
    <View style={styles.details}>
      {Boolean(task.due_at) && (
        <IconText
          icon={task.reminder_minutes ? 'alarm-outline' : 'time-outline'}
          variant="captionStrong"
          color={getDueColor(task)}>
          {joinParts(
            isOverdue(task) && t('due.overdue'),
            formatDueTime(task.due_at),
          )}
        </IconText>
      )}
      {Boolean(task.assignee_name) && (
        <IconText
          icon="person-outline"
          numberOfLines={1}
          style={styles.assignee}>
          {task.assignee_name}
        </IconText>
      )}
    </View>
  );
}

export default function TaskRow({task, onOpen}) {
  const {t} = useTranslation('tasks');
  const {canEdit} = useRole();
  const update = useUpdateTask(task.opportunity_id, task.id);
  const isChecked = update.isPending ? update.variables.is_done : task.is_done;
  const toggleTask = () =>
    update.mutate(
      {is_done: !task.is_done},
      {onError: error => showErrorToast(error, 'tasks')},
    );

  // The checkbox is a sibling of the row, because screen readers skip a nested control.
  return (
    <View style={styles.task}>
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={isChecked}
        disabled={!canEdit || update.isPending}
        onPress={toggleTask}
        style={styles.checkbox}>
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isChecked ? 'success' : 'textSecondary'}
        />
      </Touchable>
      <ListRow
        title={task.title}
        titleLines={0}
        titleColor={task.is_done ? 'textSecondary' : 'text'}
        subtitle={
          task.is_done &&
          joinParts(
            t('doneOn', {date: formatDateTime(task.completed_at)}),
            task.completed_by_name,
          )
        }
        onPress={canEdit ? () => onOpen(task) : undefined}
        style={styles.row}>
        {!task.is_done && <OpenTaskDetails task={task} />}
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  task: {flexDirection: 'row'},
  checkbox: {width: 54, alignItems: 'center', justifyContent: 'center'},
  row: {flex: 1, paddingLeft: 0},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: 2,
    marginTop: 2,
  },
  assignee: {maxWidth: '100%'},
});
