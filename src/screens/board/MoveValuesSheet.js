import {useNavigation, useRoute} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet, IconText, Text, TextLink} from '../../components';
import {
  FINAL_STAGES,
  findMissingField,
  REQUIRED_FIELDS,
} from '../../utils/stages';
import CardField, {formatFieldText, parseFieldText} from './CardField';
import {useAwardSuggestion} from './useAwardSuggestion';

function ValuesSheet({
  card,
  toStage,
  move,
  name,
  initialValue,
  hint,
  children,
}) {
  const {t} = useTranslation('board');
  // A suggested value can arrive after the sheet opens, and then replaces no typed text.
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
      mutation={move.queueMutation}
      submitLabel={t('move.submit')}
      onSubmit={submitForm}
      onClose={move.closeStep}>
      {Boolean(hint || findMissingField(card, toStage)) && (
        <Text color="textSecondary">
          {hint ?? t(`errors.${name}_required`)}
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
      {children}
      {FINAL_STAGES.includes(toStage) && (
        <IconText icon="lock-closed-outline">{t('move.finalWarning')}</IconText>
      )}
    </FormSheet>
  );
}

function AwardedValueSheet(sheetProps) {
  const {card, move} = sheetProps;
  const {t} = useTranslation('priceSheet');
  const navigation = useNavigation();
  const isOnResults = useRoute().name === 'ItemResults';
  const {value, hint, canRecordByItem} = useAwardSuggestion(card, {
    prefersSheet: isOnResults,
  });

  function openResults() {
    move.closeStep();
    navigation.navigate('ItemResults', {opportunityId: card.id});
  }

  return (
    <ValuesSheet
      {...sheetProps}
      name="awarded_value"
      initialValue={value}
      hint={hint}>
      {canRecordByItem && !isOnResults && (
        <TextLink label={t('results.byItem')} onPress={openResults} />
      )}
    </ValuesSheet>
  );
}

/** Asks for the value that `toStage` requires, or for the reason of a loss or a drop. */
export default function MoveValuesSheet(sheetProps) {
  const name = REQUIRED_FIELDS[sheetProps.toStage] ?? 'reason';
  return name === 'awarded_value' ? (
    <AwardedValueSheet {...sheetProps} />
  ) : (
    <ValuesSheet
      {...sheetProps}
      name={name}
      initialValue={sheetProps.card[name]}
    />
  );
}
