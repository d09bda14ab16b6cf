import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isValidTime, SelectField} from '../../components';
import {NO_ASSIGNEE} from '../../offline/boardProjection';
import {formatDateTime, toBrasiliaTime, toInstant} from '../../utils/dates';
import {formatReminder} from './taskValues';

const PRESET_REMINDER_MINUTES = [10, 30, 60, 180, 1440, 2880, 10080];

function describeReminder({day, time, assignee, reminderMinutes}, t) {
  if (!reminderMinutes || !isValidTime(time)) {
    return undefined;
  }
  const dueTime = toBrasiliaTime(toInstant(day, time));
  if (!dueTime.isAfter()) {
    return t('reminder.overdue');
  }
  const reminderTime = dueTime.clone().subtract(reminderMinutes, 'minutes');
  return t(reminderTime.isAfter() ? 'reminder.at' : 'reminder.now', {
    context: assignee === NO_ASSIGNEE ? 'team' : undefined,
    date: formatDateTime(reminderTime),
  });
}

export default function ReminderField({control}) {
  const {t} = useTranslation('tasks');
  const values = useWatch({control});
  const offeredMinutes = new Set([
    ...PRESET_REMINDER_MINUTES,
    values.reminderMinutes,
  ]);
  const options = [...offeredMinutes]
    .filter(Boolean)
    .map(value => ({value, label: formatReminder(value, t)}));
  return (
    <SelectField
      control={control}
      name="reminderMinutes"
      label={t('reminder.label')}
      icon="notifications-outline"
      hint={describeReminder(values, t)}
      options={[...options, {value: null, label: t('reminder.none')}]}
    />
  );
}
