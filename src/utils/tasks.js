import {formatDateTime, formatTime, getDaysUntil} from './dates';
import i18n from '../locales';

const DAY_NAME_KEYS = {
  '-1': 'tasks:due.yesterday',
  0: 'tasks:due.today',
  1: 'tasks:due.tomorrow',
};

function getDueTime(task) {
  return task.due_at ? Date.parse(task.due_at) : Number.MAX_SAFE_INTEGER;
}

/** A card that an earlier version cached has no `tasks`. */
export function listOpenTasks({tasks = []}) {
  return tasks
    .filter(task => !task.is_done)
    .sort((first, second) => getDueTime(first) - getDueTime(second));
}

export function listDoneTasks({tasks = []}) {
  return tasks.filter(task => task.is_done);
}

export function isOverdue(task) {
  return getDueTime(task) <= Date.now();
}

/** Returns the theme color of an open task's due time. */
export function getDueColor(task) {
  if (isOverdue(task)) {
    return 'error';
  }
  return task.due_at && getDaysUntil(task.due_at) === 0
    ? 'warning'
    : 'textSecondary';
}

export function formatDueTime(instant) {
  const key = DAY_NAME_KEYS[getDaysUntil(instant)];
  return key
    ? i18n.t(key, {time: formatTime(instant)})
    : formatDateTime(instant);
}
