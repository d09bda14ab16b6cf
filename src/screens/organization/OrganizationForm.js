import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DiscardGuard,
  EditConflictSheet,
  ErrorBanner,
  FormScreen,
  MaskedField,
  SelectField,
  TextField,
} from '../../components';
import {useEditForm} from '../../hooks/useEditForm';
import {
  CNPJ_LENGTH,
  formatCnpj,
  isValidCnpj,
  normalizeCnpj,
} from '../../utils/cnpj';

const SIZES = ['micro', 'small', 'medium', 'large'];
const MAX_LEGAL_NAME_LENGTH = 200;

function isCompleteCnpj(text) {
  return normalizeCnpj(text).length === CNPJ_LENGTH;
}

function convertToFormValues(organization) {
  return {
    legal_name: organization?.legal_name ?? '',
    cnpj: formatCnpj(organization?.cnpj ?? ''),
    size: organization?.size ?? null,
  };
}

function convertToRequest({legal_name, cnpj, size}) {
  return {legal_name: legal_name.trim(), cnpj: normalizeCnpj(cnpj), size};
}

export default function OrganizationForm({
  header,
  organization,
  submitLabel,
  mutation,
  children,
}) {
  const {t} = useTranslation('organization');
  const form = useForm({defaultValues: convertToFormValues(organization)});
  const {control, setFocus, trigger} = form;
  const {errors, isDirty} = form.formState;
  const {submit, conflict} = useEditForm({
    form,
    mutation,
    record: organization,
    toValues: convertToFormValues,
    toRequest: convertToRequest,
  });
  const submitForm = form.handleSubmit(submit);
  const conflictFields = {
    legal_name: {label: t('form.legalName')},
    cnpj: {label: t('form.cnpj')},
    size: {label: t('form.size'), format: size => t(`sizes.${size}.label`)},
  };
  const cnpjRules = {
    validate: {
      length: text => isCompleteCnpj(text) || t('form.incompleteCnpj'),
      checkDigits: text => isValidCnpj(text) || t('errors.invalid_cnpj'),
    },
    // The check digits are verified as soon as the last one is typed.
    onChange: ({target}) => {
      if (errors.cnpj || isCompleteCnpj(target.value)) {
        trigger('cnpj');
      }
    },
  };
  const sizeOptions = SIZES.map(size => ({
    value: size,
    label: t(`sizes.${size}.label`),
    description: t(`sizes.${size}.description`),
  }));

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          isExpanded
          label={submitLabel}
          isBusy={mutation.isPending}
          onPress={submitForm}
        />
      }>
      <ErrorBanner error={mutation.error} namespace="organization" />
      <TextField
        isRequired
        control={control}
        name="legal_name"
        label={t('form.legalName')}
        placeholder={t('form.legalNamePlaceholder')}
        icon="business-outline"
        autoComplete="organization"
        autoCapitalize="words"
        maxLength={MAX_LEGAL_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('cnpj')}
      />
      <MaskedField
        isRequired
        control={control}
        name="cnpj"
        label={t('form.cnpj')}
        hint={t('form.cnpjHint')}
        placeholder="00.000.000/0000-00"
        icon="card-outline"
        autoCapitalize="characters"
        returnKeyType="done"
        mask={formatCnpj}
        rules={cnpjRules}
      />
      <SelectField
        isRequired
        control={control}
        name="size"
        label={t('form.size')}
        icon="podium-outline"
        options={sizeOptions}
      />
      {children}
      <EditConflictSheet conflict={conflict} fields={conflictFields} />
      <DiscardGuard
        isEnabled={isDirty && (mutation.isIdle || mutation.isError)}
      />
    </FormScreen>
  );
}
