import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DateField,
  DiscardGuard,
  EditConflictSheet,
  FormScreen,
  Header,
  IconText,
  MoneyField,
  SelectField,
  SelectInput,
  SwitchField,
  TextField,
  TimeField,
} from '../../../components';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useEditForm} from '../../../hooks/useEditForm';
import {useSearchFilterOptions} from '../../../hooks/useSearch';
import {useClientName} from '../../../hooks/useSession';
import {showErrorToast} from '../../../stores/toastStore';
import MunicipalitySheet from '../../rules/MunicipalitySheet';
import {formatMunicipality} from '../../rules/ruleValues';
import {
  buildConflictFields,
  convertToFormValues,
  convertToRequest,
} from './manualCardValues';

const MAX_TEXT_LENGTH = 200;

function MunicipalityField({control}) {
  const {t} = useTranslation('board');
  const sheet = useDisclosure();
  const {field} = useController({control, name: 'municipality'});
  return (
    <>
      <SelectInput
        icon="location-outline"
        label={t('manual.municipality')}
        valueLabel={field.value && formatMunicipality(field.value)}
        onPress={sheet.open}
        onClear={() => field.onChange(null)}
      />
      {sheet.isOpen && (
        <MunicipalitySheet
          title={t('manual.municipality')}
          onSelect={field.onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function useModalityOptions() {
  const {t} = useTranslation('board');
  const {modalities = []} = useSearchFilterOptions().data ?? {};
  return [
    {value: null, label: t('manual.quotation')},
    ...modalities.map(({code, label}) => ({value: code, label})),
  ];
}

/** Without `card`, the form creates one. */
export default function ManualCardForm({card, mutation}) {
  const {t} = useTranslation('board');
  const clientName = useClientName();
  const modalityOptions = useModalityOptions();
  const form = useForm({defaultValues: convertToFormValues(card)});
  const {control, formState, setFocus} = form;
  const day = useWatch({control, name: 'day'});
  const {submit, conflict} = useEditForm({
    form,
    mutation,
    record: card,
    toValues: convertToFormValues,
    toRequest: convertToRequest,
    callbacks: {onError: error => showErrorToast(error, 'board')},
  });

  return (
    <FormScreen
      header={
        <Header
          hasBack
          eyebrow={clientName}
          title={t(card ? 'manual.editTitle' : 'manual.newTitle')}
        />
      }
      footer={
        <Button
          isExpanded
          label={t(card ? 'common:actions.save' : 'button.add')}
          isBusy={mutation.isPending || mutation.isSuccess}
          onPress={form.handleSubmit(submit)}
        />
      }>
      {!card && (
        <IconText icon="lock-closed-outline">
          {t('manual.explanation')}
        </IconText>
      )}
      <TextField
        isRequired
        control={control}
        name="title"
        label={t('manual.title')}
        placeholder={t('manual.titlePlaceholder')}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('agency')}
      />
      <TextField
        isRequired
        control={control}
        name="agency"
        label={t('manual.agency')}
        placeholder={t('manual.agencyPlaceholder')}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DateField control={control} name="day" label={t('manual.day')} />
      {Boolean(day) && (
        <TimeField
          control={control}
          name="time"
          label={t('manual.time')}
          placeholder="23:59"
        />
      )}
      <MoneyField
        control={control}
        name="estimated_value"
        label={t('fields.estimated_value')}
      />
      <MunicipalityField control={control} />
      <SelectField
        control={control}
        name="modality_code"
        label={t('manual.modality')}
        options={modalityOptions}
      />
      <TextField
        control={control}
        name="number"
        label={t('manual.number')}
        placeholder="12/2027"
        maxLength={MAX_TEXT_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
      />
      <SwitchField
        control={control}
        name="is_price_registration"
        label={t('manual.priceRegistration')}
      />
      <EditConflictSheet
        conflict={conflict}
        fields={buildConflictFields(t, modalityOptions)}
      />
      <DiscardGuard isEnabled={formState.isDirty && !mutation.isSuccess} />
    </FormScreen>
  );
}
