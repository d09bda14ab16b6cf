import {useTranslation} from 'react-i18next';
import {IconText} from '../../components';
import {
  formatDueTime,
  getDueColor,
  isOverdue,
  listOpenTasks,
} from '../../utils/tasks';
import {joinParts} from '../../utils/text';

/** The card's most urgent task, as the board shows it. */
export default function NextTaskLine({card}) {
  const {t} = useTranslation('tasks');
  const [task] = listOpenTasks(card);
  if (!task || card.stage === 'dropped') {
    return null;
  }
  const dueText = isOverdue(task)
    ? t('due.overdue')
    : task.due_at && formatDueTime(task.due_at);
  return (
    <IconText
      icon="checkbox-outline"
      color={getDueColor(task)}
      numberOfLines={1}>
      {joinParts(dueText, task.title)}
    </IconText>
  );
}
