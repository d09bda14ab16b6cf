import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useSignOut} from '../../hooks/useAuth';

export default function SignOutButton() {
  const {t} = useTranslation('settings');
  const signOut = useSignOut();
  return (
    <Button
      variant="outline"
      icon="log-out-outline"
      label={t('signOut.action')}
      isBusy={signOut.isPending}
      onPress={() => signOut.mutate()}
    />
  );
}
