import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EditConflictSheet, FormSheet} from '../../../components';
import {useEditForm} from '../../../hooks/useEditForm';
import {useUpdateOpportunity} from '../../../hooks/useOpportunities';
import {FINAL_STAGES, REQUIRED_FIELDS} from '../../../utils/stages';
import CardField, {formatFieldText, parseFieldText} from '../CardField';
import {formatCardValue} from '../cardValues';

export default function FieldSheet({card, name, onClose}) {
  const {t} = useTranslation('board');
  const update = useUpdateOpportunity(card.id);
  const toValues = record => ({[name]: formatFieldText(name, record[name])});
  const form = useForm({defaultValues: toValues(card)});
  const {submit, conflict} = useEditForm({
    form,
    mutation: update,
    record: card,
    toValues,
    toRequest: texts => ({[name]: parseFieldText(name, texts[name])}),
    callbacks: {onSuccess: onClose},
  });
  const submitForm = form.handleSubmit(submit);
  const isFinalBid =
    name === 'bid_value' &&
    Boolean(card.bid_value) &&
    FINAL_STAGES.includes(card.stage);

  if (conflict) {
    const format = text => formatCardValue(name, parseFieldText(name, text));
    return (
      <EditConflictSheet
        conflict={conflict}
        fields={{[name]: {label: t(`fields.${name}`), format}}}
      />
    );
  }
  return (
    <FormSheet
      title={t(name === 'reason' ? 'detail.editReason' : 'detail.editValue')}
      mutation={update}
      errorNamespace="board"
      onSubmit={submitForm}
      onClose={onClose}>
      <CardField
        form={form}
        name={name}
        card={card}
        stage={card.stage}
        isRequired={isFinalBid || REQUIRED_FIELDS[card.stage] === name}
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}
