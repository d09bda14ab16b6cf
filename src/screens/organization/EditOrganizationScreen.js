import {useTranslation} from 'react-i18next';
import {Header} from '../../components';
import {useAccountSync} from '../../hooks/useAccount';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {useUpdateOrganization} from '../../hooks/useOrganizationMutations';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useOrganization} from '../../hooks/useSession';
import OrganizationForm from './OrganizationForm';

export default function EditOrganizationScreen() {
  const {t} = useTranslation('organization');
  const organization = useOrganization();
  const update = useUpdateOrganization();
  useRefetchOnFocus(useAccountSync());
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
