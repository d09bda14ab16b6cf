import {useTranslation} from 'react-i18next';
import {Header} from '../../components';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {useUpdateOrganization} from '../../hooks/useOrganizationMutations';
import {useOrganization} from '../../hooks/useSession';
import OrganizationForm from './OrganizationForm';

export default function EditOrganizationScreen() {
  const {t} = useTranslation('organization');
  const organization = useOrganization();
  const update = useUpdateOrganization();
  useLeaveOnSuccess(update, t('edit.saved'));

  return (
    <OrganizationForm
      header={<Header hasBack title={t('edit.title')} />}
      organization={organization}
      submitLabel={t('common:actions.save')}
      mutation={update}
    />
  );
}
