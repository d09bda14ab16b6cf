import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, FormSheet, Input, Text} from '../../components';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useDeleteOrganization} from '../../hooks/useOrganizationMutations';
import {useOrganization} from '../../hooks/useSession';
import {showToast} from '../../stores/toastStore';

/** Like the server, ignores accents, case and repeated spaces. */
function normalizeName(name) {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

export default function DeleteOrganizationSheet({onClose}) {
  const {t} = useTranslation('organization');
  const name = useOrganization().legal_name;
  const {isPremium} = useEntitlement();
  const [typedName, setTypedName] = useState('');
  const deletion = useDeleteOrganization({
    onSuccess: () => showToast({message: t('delete.done')}),
  });

  return (
    <FormSheet
      isDestructive
      title={t('delete.action')}
      submitLabel={t('delete.confirm')}
      mutation={deletion}
      canSubmit={normalizeName(typedName) === normalizeName(name)}
      onSubmit={() => deletion.mutate(typedName)}
      onClose={onClose}>
      <Text>{t('delete.warning')}</Text>
      {isPremium && (
        <Banner tone="warning" message={t('delete.billingWarning')} />
      )}
      <Input
        label={t('delete.nameLabel')}
        hint={name}
        value={typedName}
        autoCorrect={false}
        onChangeText={setTypedName}
      />
    </FormSheet>
  );
}
