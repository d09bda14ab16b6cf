import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {
  Avatar,
  Header,
  LegalLinks,
  ListCard,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenScroll,
  SectionTitle,
} from '../../components';
import {useExportPersonalData} from '../../hooks/useAccount';
import {useCurrentUser} from '../../hooks/useSession';
import {showErrorToast} from '../../stores/toastStore';
import {useTheme} from '../../styles';
import {
  ChangeNameSheet,
  ChangePasswordSheet,
  DeleteAccountSheet,
} from './accountSheets';
import SignOutButton from './SignOutButton';
import VerificationBanner from './VerificationBanner';

export default function AccountScreen() {
  const {t} = useTranslation('settings');
  const {colors} = useTheme();
  const user = useCurrentUser();
  const dataExport = useExportPersonalData();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function exportData() {
    dataExport.mutate(t('export.fileName'), {
      onError: error => showErrorToast(error),
    });
  }

  return (
    <Screen>
      <Header hasBack title={t('account.title')} />
      <OfflineBanner />
      <ScreenScroll>
        <VerificationBanner />
        <ListCard>
          <ListRow
            leading={<Avatar name={user.name} size={40} />}
            title={user.name}
            subtitle={user.email}
          />
          <ListRow
            icon="create-outline"
            title={t('name.action')}
            onPress={() => setOpenSheet('name')}
          />
          <ListRow
            icon="key-outline"
            title={t('password.action')}
            onPress={() => setOpenSheet('password')}
          />
        </ListCard>
        <SectionTitle title={t('account.privacy')} />
        <ListCard>
          <ListRow
            icon="download-outline"
            title={t('export.action')}
            subtitle={t('export.description')}
            disabled={dataExport.isPending}
            trailing={
              dataExport.isPending && (
                <ActivityIndicator color={colors.primary} />
              )
            }
            onPress={exportData}
          />
          <ListRow
            icon="trash-outline"
            tone="error"
            title={t('deletion.action')}
            titleColor="error"
            onPress={() => setOpenSheet('deletion')}
          />
        </ListCard>
        <SignOutButton />
        <LegalLinks />
      </ScreenScroll>
      {openSheet === 'name' && <ChangeNameSheet onClose={closeSheet} />}
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
