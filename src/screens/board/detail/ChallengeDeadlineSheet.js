import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  DateField,
  EditConflictSheet,
  FormSheet,
  Text,
  TimeField,
} from '../../../components';
import {useEditForm} from '../../../hooks/useEditForm';
import {useUpdateOpportunity} from '../../../hooks/useOpportunities';
import {formatDay, formatTime, toDay, toInstant} from '../../../utils/dates';

const END_OF_DAY = '23:59';

function toValues({challenge_deadline: deadline}) {
  return {
    day: toDay(deadline),
    time: deadline ? formatTime(deadline) : END_OF_DAY,
  };
}

function toRequest({day, time}) {
  return {
    challenge_deadline: toInstant(day, time),
  };
}

export default function ChallengeDeadlineSheet({card, onClose}) {
  const {t} = useTranslation('board');
  const update = useUpdateOpportunity(card.id);
  const form = useForm({defaultValues: toValues(card)});
  const day = useWatch({control: form.control, name: 'day'});
  const {submit, conflict} = useEditForm({
    form,
    mutation: update,
    record: card,
    toValues,
    toRequest,
    callbacks: {onSuccess: onClose},
  });

  if (conflict) {
    return (
      <EditConflictSheet
        conflict={conflict}
        fields={{
          day: {label: t('challenge.day'), format: formatDay},
          time: {label: t('challenge.time')},
        }}
      />
    );
  }
  return (
    <FormSheet
      title={t('fields.challenge_deadline')}
      mutation={update}
      errorNamespace="board"
      onSubmit={form.handleSubmit(submit)}
      onClose={onClose}>
      <Text color="textSecondary">{t('challenge.explanation')}</Text>
      <DateField
        control={form.control}
        name="day"
        label={t('challenge.day')}
        placeholder={t('challenge.automatic')}
        minimumDate={toDay(card.notice.published_at)}
        maximumDate={toDay(card.notice.proposal_deadline)}
      />
      {Boolean(day) && (
        <TimeField
          isRequired
          control={form.control}
          name="time"
          label={t('challenge.time')}
        />
      )}
    </FormSheet>
  );
}
