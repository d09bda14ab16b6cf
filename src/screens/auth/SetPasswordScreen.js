import {useTranslation} from 'react-i18next';
import {Header, IconButton} from '../../components';
import {useChangePassword, useUpdateUser} from '../../hooks/useAccount';
import {useSignOut} from '../../hooks/useAuth';
import {useCurrentUser} from '../../hooks/useSession';
import NewPasswordForm from './NewPasswordForm';

/** Follows a magic link that created the account or first verified its address. */
export default function SetPasswordScreen() {
  const {t} = useTranslation('auth');
  const user = useCurrentUser();
  const updateUser = useUpdateUser();
  const changePassword = useChangePassword();
  const signOut = useSignOut();

  function saveAccount({name, password}) {
    updateUser.mutate(
      {name: name.trim()},
      {onSuccess: () => changePassword.mutate({new_password: password})},
    );
  }

  return (
    <NewPasswordForm
      header={
        <Header
          title={t('completion.title')}
          actions={
            <IconButton
              icon="log-out-outline"
              variant="header"
              label={t('settings:signOut.action')}
              onPress={() => signOut.mutate()}
            />
          }
        />
      }
      introduction={t('completion.introduction')}
      initialName={user.name}
      isBusy={updateUser.isPending || changePassword.isPending}
      error={updateUser.error ?? changePassword.error}
      onSubmit={saveAccount}
    />
  );
}
