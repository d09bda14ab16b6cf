import {useTranslation} from 'react-i18next';
import {
  Header,
  ListCard,
  ListRow,
  OfflineBanner,
  OrganizationSheet,
  Screen,
  ScreenScroll,
} from '../../components';
import {useUpdateUser} from '../../hooks/useAccount';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useCurrentUser, useOrganization} from '../../hooks/useSession';
import {LANGUAGE_NAMES} from '../../locales';
import {showErrorToast} from '../../stores/toastStore';
import NotificationSettings from '../alerts/NotificationSettings';
import LanguageSheet from './LanguageSheet';
import SignOutButton from './SignOutButton';

export default function SettingsScreen({navigation}) {
  const {t, i18n} = useTranslation('settings');
  const user = useCurrentUser();
  const organization = useOrganization();
  const updateUser = useUpdateUser();
  const organizationSheet = useDisclosure();
  const languageSheet = useDisclosure();

  // The server holds the language, because it also writes alerts and e-mails.
  function changeLanguage(language) {
    updateUser.mutate({language}, {onError: error => showErrorToast(error)});
  }

  return (
    <Screen>
      <Header hasBack title={t('title')} />
      <OfflineBanner />
      <ScreenScroll>
        <ListCard>
          <ListRow
            icon="person-outline"
            title={t('account.title')}
            subtitle={user.email}
            onPress={() => navigation.navigate('Account')}
          />
          <ListRow
            icon="swap-horizontal-outline"
            title={t('switchOrganization')}
            subtitle={organization.legal_name}
            onPress={organizationSheet.open}
          />
          <ListRow
            icon="language-outline"
            title={t('language')}
            subtitle={LANGUAGE_NAMES[i18n.language]}
            onPress={languageSheet.open}
          />
        </ListCard>
        <NotificationSettings />
        <SignOutButton />
      </ScreenScroll>
      <OrganizationSheet
        isOpen={organizationSheet.isOpen}
        onClose={organizationSheet.close}
      />
      <LanguageSheet
        isOpen={languageSheet.isOpen}
        onSelect={changeLanguage}
        onClose={languageSheet.close}
      />
    </Screen>
  );
}
