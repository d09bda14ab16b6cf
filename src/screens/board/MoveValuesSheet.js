import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet, IconText, Text} from '../../components';
import {useOutcome} from '../../hooks/useOutcome';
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
  const isAward = name === 'awarded_value';
  const outcome = useOutcome(card, {isEnabled: isAward}).data;
  const portalValue = isAward ? outcome?.awarded_value : null;
  const initialValue = isAward
    ? (portalValue ?? card.awarded_value ?? card.bid_value)
    : card[name];
  // The portal's value can arrive after the sheet opens, and then replaces no typed text.
  const form = useForm({
    values: {[name]: formatFieldText(name, initialValue)},
    resetOptions: {keepDirtyValues: true},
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
      {Boolean(portalValue || findMissingField(card, toStage)) && (
        <Text color="textSecondary">
          {t(
            portalValue ? 'outcome:portalValueHint' : `errors.${name}_required`,
          )}
        </Text>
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
