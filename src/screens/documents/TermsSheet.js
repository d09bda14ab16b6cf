import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  EditConflictSheet,
  FormSheet,
  TextField,
} from '../../components';
import {useEditForm} from '../../hooks/useEditForm';
import {useEditProposalTerms} from '../../hooks/useProposals';

const FIELD_NAMES = [
  'validity_days',
  'delivery_term',
  'payment_term',
  'remarks',
];
const MAX_TERM_LENGTH = 500;
const MAX_REMARKS_LENGTH = 5000;

function convertToFormValues(terms) {
  return Object.fromEntries(
    FIELD_NAMES.map(name => [name, String(terms[name])]),
  );
}

function convertToRequest(values) {
  return {
    ...Object.fromEntries(FIELD_NAMES.map(name => [name, values[name].trim()])),
    validity_days: Number(values.validity_days),
  };
}

export default function TermsSheet({opportunityId, terms, onClose}) {
  const {t} = useTranslation('documents');
  const mutation = useEditProposalTerms(opportunityId);
  const form = useForm({defaultValues: convertToFormValues(terms)});
  const {submit, conflict} = useEditForm({
    form,
    mutation,
    record: terms,
    toValues: convertToFormValues,
    toRequest: convertToRequest,
    callbacks: {onSuccess: onClose},
  });
  const values = useWatch({control: form.control});
  const requiredDays = terms.tender.validity_days;
  const typedDays = Number(values.validity_days);
  const labels = Object.fromEntries(
    FIELD_NAMES.map(name => [name, {label: t(`terms.fields.${name}`)}]),
  );

  function getFieldProps(name) {
    const value = terms.tender[name];
    const isFromTender = String(value) === values[name];
    return {
      ...labels[name],
      control: form.control,
      name,
      hint: value
        ? t(isFromTender ? 'terms.fromTender' : 'terms.tenderSays', {value})
        : undefined,
    };
  }

  return (
    <>
      <FormSheet
        title={t('terms.title')}
        mutation={mutation}
        onSubmit={form.handleSubmit(submit)}
        onClose={onClose}>
        <TextField
          {...getFieldProps('validity_days')}
          isRequired
          inputMode="numeric"
          maxLength={3}
          rules={{
            pattern: {value: /^0*[1-9]\d*$/, message: t('terms.invalidDays')},
          }}
        />
        {typedDays > 0 && typedDays < requiredDays && (
          <Banner
            tone="warning"
            message={t('terms.tooShort', {count: requiredDays})}
          />
        )}
        <TextField
          {...getFieldProps('delivery_term')}
          isRequired
          maxLength={MAX_TERM_LENGTH}
        />
        <TextField
          {...getFieldProps('payment_term')}
          isRequired
          maxLength={MAX_TERM_LENGTH}
        />
        <TextField
          {...getFieldProps('remarks')}
          multiline
          placeholder={t('terms.remarksPlaceholder')}
          maxLength={MAX_REMARKS_LENGTH}
        />
      </FormSheet>
      <EditConflictSheet conflict={conflict} fields={labels} />
    </>
  );
}
