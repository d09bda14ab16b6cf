import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DiscardGuard,
  EditConflictSheet,
  FormScreen,
  Header,
  HeaderDeleteButton,
  MoneyField,
  SelectInput,
  TextField,
} from '../../components';
import {
  useCreateCatalogItem,
  useCurrentCatalogItem,
  useDeleteCatalogItem,
  useUpdateCatalogItem,
} from '../../hooks/useCatalog';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useEditForm} from '../../hooks/useEditForm';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {showErrorToast} from '../../stores/toastStore';
import {formatCnae} from '../../utils/cnae';
import CnaeSheet from '../rules/CnaeSheet';
import {
  buildConflictFields,
  convertToFormValues,
  convertToRequest,
} from './itemValues';

const MAX_LENGTHS = {
  name: 200,
  description: 2000,
  unit: 50,
  brand: 100,
  code: 100,
};

function CnaeSelectField({control}) {
  const {t} = useTranslation('catalog');
  const sheet = useDisclosure();
  const {field} = useController({control, name: 'cnae'});
  const cnae = field.value;
  return (
    <>
      <SelectInput
        label={t('form.cnae')}
        placeholder={t('form.cnaePlaceholder')}
        valueLabel={cnae && formatCnae(cnae.code)}
        hint={cnae?.name}
        onPress={sheet.open}
        onClear={() => field.onChange(null)}
      />
      {sheet.isOpen && (
        <CnaeSheet onSelect={field.onChange} onClose={sheet.close} />
      )}
    </>
  );
}

export default function CatalogItemFormScreen({route}) {
  const {t} = useTranslation('catalog');
  const item = useCurrentCatalogItem(route.params?.item);
  const createItem = useCreateCatalogItem();
  const updateItem = useUpdateCatalogItem(item?.id);
  const deleteItem = useDeleteCatalogItem(item?.id);
  const saveItem = item ? updateItem : createItem;
  useLeaveOnSuccess(saveItem, t('form.saved'));
  useLeaveOnSuccess(deleteItem, t('form.deleted'));
  const form = useForm({defaultValues: convertToFormValues(item)});
  const {control, formState, setFocus} = form;
  const {submit, conflict} = useEditForm({
    form,
    mutation: saveItem,
    record: item,
    toValues: convertToFormValues,
    toRequest: convertToRequest,
    callbacks: {onError: error => showErrorToast(error, 'catalog')},
  });
  const deleteButton = item && (
    <HeaderDeleteButton
      label={t('form.delete')}
      title={t('form.deleteTitle')}
      message={t('form.deleteMessage', {name: item.name})}
      mutation={deleteItem}
    />
  );

  return (
    <FormScreen
      header={
        <Header
          hasBack
          title={t(item ? 'form.editTitle' : 'form.newTitle')}
          actions={deleteButton}
        />
      }
      footer={
        <Button
          isExpanded
          label={t('common:actions.save')}
          isBusy={saveItem.isPending || saveItem.isSuccess}
          onPress={form.handleSubmit(submit)}
        />
      }>
      <TextField
        isRequired
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        hint={t('form.nameHint')}
        maxLength={MAX_LENGTHS.name}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        maxLength={MAX_LENGTHS.description}
      />
      <TextField
        control={control}
        name="unit"
        label={t('form.unit')}
        placeholder={t('form.unitPlaceholder')}
        maxLength={MAX_LENGTHS.unit}
        autoCapitalize="none"
        returnKeyType="done"
      />
      <CnaeSelectField control={control} />
      <MoneyField
        isUnitPrice
        control={control}
        name="cost"
        label={t('form.cost')}
        hint={t('form.costHint')}
      />
      <TextField
        control={control}
        name="brand"
        label={t('form.brand')}
        maxLength={MAX_LENGTHS.brand}
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="code"
        label={t('form.code')}
        placeholder={t('form.codePlaceholder')}
        maxLength={MAX_LENGTHS.code}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <EditConflictSheet conflict={conflict} fields={buildConflictFields(t)} />
      <DiscardGuard
        isEnabled={
          formState.isDirty && !saveItem.isSuccess && !deleteItem.isSuccess
        }
      />
    </FormScreen>
  );
}
