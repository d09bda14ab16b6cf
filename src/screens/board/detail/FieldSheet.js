import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {useUpdateOpportunity} from '../../../hooks/useOpportunities';
import {FINAL_STAGES, REQUIRED_FIELDS} from '../../../utils/stages';
import CardField, {formatFieldText, parseFieldText} from '../CardField';

export default function FieldSheet({card, name, onClose}) {
  const {t} = useTranslation('board');
  const update = useUpdateOpportunity(card.id);
  const form = useForm({
    defaultValues: {[name]: formatFieldText(name, card[name])},
  });
  const submitForm = form.handleSubmit(texts =>
    update.mutate(
      {[name]: parseFieldText(name, texts[name])},
      {onSuccess: onClose},
    ),
  );
  const isFinalBid =
    name === 'bid_value' &&
    Boolean(card.bid_value) &&
    FINAL_STAGES.includes(card.stage);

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
