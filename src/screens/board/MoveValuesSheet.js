import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet, IconText, Text} from '../../components';
import {
  FINAL_STAGES,
  findMissingField,
  REQUIRED_FIELDS,
} from '../../utils/stages';
import CardField, {formatFieldText, parseFieldText} from './CardField';

/** Asks for the value that `toStage` requires, or for the reason of a loss or a drop. */
export default function MoveValuesSheet({card, toStage, move}) {
  const {t} = useTranslation('board');
  const name = REQUIRED_FIELDS[toStage] ?? 'reason';
  const initialValue =
    name === 'awarded_value'
      ? (card.awarded_value ?? card.bid_value)
      : card[name];
  const form = useForm({
    defaultValues: {[name]: formatFieldText(name, initialValue)},
  });
  const submitForm = form.handleSubmit(texts =>
    move.storeMove(card, toStage, {[name]: parseFieldText(name, texts[name])}),
  );

  return (
    <FormSheet
      title={t('move.toStage', {stage: t(`stages.${toStage}`)})}
      mutation={move.queueing}
      submitLabel={t('move.submit')}
      onSubmit={submitForm}
      onClose={move.closeStep}>
      {findMissingField(card, toStage) && (
        <Text color="textSecondary">{t(`errors.${name}_required`)}</Text>
      )}
      <CardField
        isRequired
        form={form}
        name={name}
        card={card}
        stage={toStage}
        onSubmit={submitForm}
      />
      {FINAL_STAGES.includes(toStage) && (
        <IconText icon="lock-closed-outline">{t('move.finalWarning')}</IconText>
      )}
    </FormSheet>
  );
}
