import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Header} from '../../components';
import {useUpdateOrganization} from '../../hooks/useOrganizationMutations';
import {useOrganization} from '../../hooks/useSession';
import {showToast} from '../../stores/toastStore';
import OrganizationForm from './OrganizationForm';

export default function EditOrganizationScreen({navigation}) {
  const {t} = useTranslation('organization');
  const organization = useOrganization();
  const update = useUpdateOrganization({
    onSuccess: () => showToast({message: t('edit.saved')}),
  });

  // An effect, so that the form has already disabled its discard guard.
  useEffect(() => {
    if (update.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, update.isSuccess]);

  return (
    <OrganizationForm
      header={<Header hasBack title={t('edit.title')} />}
      organization={organization}
      submitLabel={t('common:actions.save')}
      mutation={update}
    />
  );
}
