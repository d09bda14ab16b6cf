import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  DateField,
  DiscardGuard,
  EditConflictSheet,
  FormScreen,
  Header,
  HeaderDeleteButton,
  QueryView,
  Screen,
  SelectField,
  TextField,
  TimeField,
} from '../../components';
import {useEditForm} from '../../hooks/useEditForm';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {useOpportunity} from '../../hooks/useOpportunities';
import {
  useCreateTask,
  useDeleteTask,
  useUpdateTask,
} from '../../hooks/useTasks';
import {showErrorToast} from '../../stores/toastStore';
import {useAssigneeOptions} from '../board/useAssigneeOptions';
import FieldRow from './FieldRow';
import ReminderField from './ReminderField';
import {
  buildConflictFields,
  buildDefaultValues,
  convertToFormValues,
  convertToRequest,
} from './taskValues';
import TermFields from './TermFields';
import {useTermCount} from './useTermCount';

const MAX_TITLE_LENGTH = 200;

function TaskForm({card, taskId, presetName}) {
  const {t} = useTranslation('tasks');
  // Once a teammate deletes the task, saving creates it again.
  const task = card.tasks?.find(({id}) => id === taskId);
  const createTask = useCreateTask(card.id);
  const updateTask = useUpdateTask(card.id, taskId);
  const deleteTask = useDeleteTask(card.id, taskId);
  const saveTask = task ? updateTask : createTask;
  useLeaveOnSuccess(saveTask, t('form.saved'));
  useLeaveOnSuccess(deleteTask, t('form.deleted'));
  const form = useForm({
    defaultValues: buildDefaultValues({card, task, presetName}, t),
  });
  const {control, formState} = form;
  const {submit, conflict} = useEditForm({
    form,
    mutation: saveTask,
    record: task,
    toValues: convertToFormValues,
    toRequest: convertToRequest,
    callbacks: {onError: error => showErrorToast(error, 'tasks')},
  });
  const [hasTerm, setHasTerm] = useState(Boolean(presetName));
  const termCount = useTermCount(form, card.id, hasTerm);
  const hasDay = Boolean(useWatch({control, name: 'day'}));
  const {options: assigneeOptions} = useAssigneeOptions();
  const isLeaving = saveTask.isSuccess || deleteTask.isSuccess;
  const deleteButton = task && (
    <HeaderDeleteButton
      label={t('form.delete')}
      title={t('form.deleteTitle')}
      message={t('form.deleteMessage', {title: task.title})}
      mutation={deleteTask}
    />
  );

  return (
    <FormScreen
      header={
        <Header
          hasBack
          eyebrow={card.notice.title}
          title={t(taskId ? 'form.editTitle' : 'add')}
          actions={deleteButton}
        />
      }
      footer={
        <Button
          isExpanded
          label={t('common:actions.save')}
          isBusy={saveTask.isPending || isLeaving || termCount.query.isFetching}
          onPress={form.handleSubmit(submit)}
        />
      }>
      {Boolean(taskId) && !task && !deleteTask.isPending && !isLeaving && (
        <Banner tone="warning" message={t('form.deletedByTeammate')} />
      )}
      <TextField
        isRequired
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        mask={text => text.replace(/\s/g, ' ')}
        returnKeyType="done"
      />
      {hasTerm && (
        <TermFields
          control={control}
          startLabel={t(
            presetName ? `presets.${presetName}.start` : 'term.start',
          )}
          {...termCount}
        />
      )}
      <FieldRow>
        <DateField
          isRequired={hasTerm}
          control={control}
          name="day"
          label={t('form.day')}
          placeholder={hasTerm ? undefined : t('due.none')}
          hint={hasDay ? t('board:detail.brasiliaTime') : undefined}
        />
        {hasDay && (
          <TimeField
            isRequired
            control={control}
            name="time"
            label={t('form.time')}
            icon={null}
          />
        )}
      </FieldRow>
      {!hasTerm && (
        <Button
          isCompact
          variant="secondary"
          icon="hourglass-outline"
          label={t('term.open')}
          onPress={() => setHasTerm(true)}
        />
      )}
      <SelectField
        control={control}
        name="assignee"
        label={t('board:assignee.label')}
        icon="person-outline"
        placeholder={(task ?? card).assignee_name}
        options={assigneeOptions}
      />
      {hasDay && <ReminderField control={control} />}
      <EditConflictSheet
        conflict={conflict}
        fields={buildConflictFields(assigneeOptions, t)}
      />
      <DiscardGuard isEnabled={formState.isDirty && !isLeaving} />
    </FormScreen>
  );
}

/** Edits `taskId`, or creates a task from the optional `presetName`. */
export default function TaskFormScreen({route}) {
  const {opportunityId, taskId, presetName} = route.params;
  const {t} = useTranslation('tasks');
  const query = useOpportunity(opportunityId);
  return query.data ? (
    <TaskForm card={query.data} taskId={taskId} presetName={presetName} />
  ) : (
    <Screen>
      <Header hasBack title={t(taskId ? 'form.editTitle' : 'add')} />
      <QueryView query={query} />
    </Screen>
  );
}
