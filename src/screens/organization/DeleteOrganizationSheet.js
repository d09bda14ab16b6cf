import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner, FormSheet, Text, TextField} from '../../components';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useDeleteOrganization} from '../../hooks/useOrganizationMutations';
import {useOrganization} from '../../hooks/useSession';
import {showToast} from '../../stores/toastStore';
import {foldText} from '../../utils/text';

export default function DeleteOrganizationSheet({onClose}) {
  const {t} = useTranslation('organization');
  const name = useOrganization().legal_name;
  const {entitlement, isPremium, isLoading} = useEntitlement();
  const showsBillingWarning = isPremium || (!entitlement && !isLoading);
  const {control} = useForm({defaultValues: {typedName: ''}});
  const typedName = useWatch({control, name: 'typedName'});
  const deletion = useDeleteOrganization({
    onSuccess: () => showToast({message: t('delete.done')}),
  });

  return (
    <FormSheet
      isDestructive
      title={t('delete.action')}
      submitLabel={t('delete.confirm')}
      mutation={deletion}
      canSubmit={!isLoading && foldText(typedName) === foldText(name)}
      onSubmit={() => deletion.mutate(typedName)}
      onClose={onClose}>
      <Text>{t('delete.warning')}</Text>
      {showsBillingWarning && (
        <Banner tone="warning" message={t('delete.billingWarning')} />
      )}
      <TextField
        control={control}
        name="typedName"
        label={t('delete.nameLabel')}
        hint={name}

        autoCorrect={false}
      />
    </FormSheet>
  );
}
