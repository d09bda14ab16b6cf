import {isValidTime} from '../../components';
import {NO_ASSIGNEE} from '../../offline/boardProjection';
import {
  formatDay,
  formatTime,
  getToday,
  toDay,
  toInstant,
} from '../../utils/dates';
import {NO_PRESET, PRESETS} from './presets';

export const MAX_TERM_LENGTH = 365;
const DEFAULT_DUE_TIME = '18:00';
const MINUTES_BY_UNIT = {days: 24 * 60, hours: 60, minutes: 1};

export function convertToFormValues(task) {
  return {
    title: task.title,
    day: toDay(task.due_at),
    time: task.due_at ? formatTime(task.due_at) : DEFAULT_DUE_TIME,
    assignee: task.assignee_id ?? NO_ASSIGNEE,
    reminderMinutes: task.reminder_minutes,
  };
}

export function convertToRequest(values) {
  return {
    title: values.title.trim(),
    due_at: toInstant(values.day, values.time),
    assignee_id: values.assignee === NO_ASSIGNEE ? null : values.assignee,
    reminder_minutes: values.reminderMinutes,
  };
}

/** `term` is not stored. It only computes `day` and `time`. */
export function buildDefaultValues({card, task, presetName}, t) {
  const {length, unit, reminderMinutes} = PRESETS[presetName] ?? NO_PRESET;
  const newTask = {
    title: presetName ? t(`presets.${presetName}.title`) : '',
    assignee_id: card.assignee_id,
    reminder_minutes: reminderMinutes,
  };
  return {
    ...convertToFormValues(task ?? newTask),
    term: {
      day: getToday(),
      time: formatTime(Date.now()),
      length: String(length),
      unit,
    },
  };
}

export function isValidTermLength(text) {
  return Number(text) >= 1 && Number(text) <= MAX_TERM_LENGTH;
}

/** Returns the API's parameters, or null while a field is incomplete. */
export function convertToTerm({day, time, length, unit}) {
  // The time of the starting event does not affect business days.
  const startTime = unit === 'hours' ? time : '12:00';
  return isValidTime(startTime) && isValidTermLength(length)
    ? {starts_at: toInstant(day, startTime), length: Number(length), unit}
    : null;
}

export function formatReminder(minutes, t) {
  const [unit, unitMinutes] = Object.entries(MINUTES_BY_UNIT).find(
    ([, size]) => minutes % size === 0,
  );
  return t(`reminder.${unit}`, {count: minutes / unitMinutes});
}

export function buildConflictFields(assigneeOptions, t) {
  return {
    title: {label: t('form.title')},
    day: {label: t('form.day'), format: formatDay},
    time: {label: t('form.time')},
    assignee: {
      label: t('board:assignee.label'),
      format: assignee =>
        assigneeOptions.find(({value}) => value === assignee)?.label ??
        t('form.anotherMember'),
    },
    reminderMinutes: {
      label: t('reminder.label'),
      format: minutes => formatReminder(minutes, t),
    },
  };
}
