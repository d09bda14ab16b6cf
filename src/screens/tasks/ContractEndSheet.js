import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  DateField,
  EditConflictSheet,
  FieldFrame,
  FormSheet,
  OptionRow,
  Text,
} from '../../components';
import {useEditForm} from '../../hooks/useEditForm';
import {useUpdateOpportunity} from '../../hooks/useOpportunities';
import {formatDate} from '../../utils/dates';

const NAME = 'contract_end_date';

function pickEndDate(record) {
  return {[NAME]: record[NAME] ?? null};
}

function buildOption({kind, number, end_date}, t) {
  return {
    label: [t(`contract.kinds.${kind}`), number].filter(Boolean).join(' '),
    description: t('contract.validUntil', {date: formatDate(end_date)}),
  };
}

/** `contracts` are those that the portal published for the card. */
export default function ContractEndSheet({card, contracts, title, onClose}) {
  const {t} = useTranslation('tasks');
  const update = useUpdateOpportunity(card.id);
  const form = useForm({defaultValues: pickEndDate(card)});
  const endDate = useWatch({control: form.control, name: NAME});
  const {submit, conflict} = useEditForm({
    form,
    mutation: update,
    record: card,
    toValues: pickEndDate,
    toRequest: pickEndDate,
    callbacks: {onSuccess: onClose},
  });

  if (conflict) {
    return (
      <EditConflictSheet
        conflict={conflict}
        fields={{[NAME]: {label: t('contract.day'), format: formatDate}}}
      />
    );
  }
  return (
    <FormSheet
      title={title}
      mutation={update}
      errorNamespace="tasks"
      onSubmit={form.handleSubmit(submit)}
      onClose={onClose}>
      <Text color="textSecondary">{t('contract.explanation')}</Text>
      <DateField control={form.control} name={NAME} label={t('contract.day')} />
      {contracts.length > 0 && (
        <FieldFrame label={t('contract.fromPortal')}>
          <View role="radiogroup">
            {contracts.map(contract => (
              <OptionRow
                key={contract.id}
                role="radio"
                option={buildOption(contract, t)}
                isChecked={contract.end_date === endDate}
                onPress={() => form.setValue(NAME, contract.end_date)}
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </FormSheet>
  );
}
