import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DiscardGuard,
  ErrorBanner,
  FormScreen,
  MaskedField,
  SelectField,
  TextField,
} from '../../components';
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

export default function OrganizationForm({
  header,
  organization,
  submitLabel,
  mutation,
  children,
}) {
  const {t} = useTranslation('organization');
  const {control, formState, handleSubmit, setFocus, trigger} = useForm({
    defaultValues: {
      legal_name: organization?.legal_name ?? '',
      cnpj: formatCnpj(organization?.cnpj ?? ''),
      size: organization?.size ?? null,
    },
  });
  const {errors, isDirty} = formState;
  const submitForm = handleSubmit(values =>
    mutation.mutate({
      legal_name: values.legal_name.trim(),
      cnpj: normalizeCnpj(values.cnpj),
      size: values.size,
    }),
  );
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
      <DiscardGuard
        isEnabled={isDirty && (mutation.isIdle || mutation.isError)}
      />
    </FormScreen>
  );
}
