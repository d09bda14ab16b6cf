import {useTranslation} from 'react-i18next';
import {Banner, Header, IconButton, Text} from '../../components';
import {useCreateOrganization} from '../../hooks/useOrganizationMutations';
import {useOrganizations} from '../../hooks/useSession';
import {openRoute} from '../../navigation/openRoute';
import OrganizationForm from './OrganizationForm';

function openFirstRule() {
  openRoute({name: 'RuleForm', params: {isFirstRun: true}});
}

/** Creates the user's first organization, or a consultancy's next client. */
export default function OrganizationSetupScreen({navigation}) {
  const {t} = useTranslation('organization');
  const isFirst = useOrganizations().length === 0;
  const creation = useCreateOrganization({onSuccess: openFirstRule});

  const header = isFirst ? (
    <Header
      eyebrow={t('setup.step')}
      title={t('setup.title')}
      actions={
        <IconButton
          icon="person-circle-outline"
          variant="header"
          label={t('settings:account.title')}
          onPress={() => navigation.navigate('Account')}
        />
      }>
      <Text color="onHeaderMuted">{t('setup.introduction')}</Text>
    </Header>
  ) : (
    <Header hasBack title={t('add.title')}>
      <Text color="onHeaderMuted">{t('add.introduction')}</Text>
    </Header>
  );

  return (
    <OrganizationForm
      header={header}
      submitLabel={t('common:actions.continue')}
      mutation={creation}>
      {isFirst && (
        <Banner icon="mail-open-outline" message={t('setup.invitationHint')} />
      )}
    </OrganizationForm>
  );
}
