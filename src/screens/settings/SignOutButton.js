import {useTranslation} from 'react-i18next';
import {Button, ConfirmDialog} from '../../components';
import {useSignOut} from '../../hooks/useAuth';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useUnsentWorkCount} from '../../offline/unsentWork';

export default function SignOutButton() {
  const {t} = useTranslation('settings');
  const unsentCount = useUnsentWorkCount();
  const signOut = useSignOut();
  const dialog = useDisclosure();
  return (
    <>
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('signOut.action')}
        isBusy={signOut.isPending}
        onPress={unsentCount > 0 ? dialog.open : () => signOut.mutate()}
      />
      <ConfirmDialog
        isDestructive
        isOpen={dialog.isOpen && unsentCount > 0}
        title={t('signOut.title')}
        message={t('signOut.message', {count: unsentCount})}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        isBusy={signOut.isPending}
        onConfirm={() => signOut.mutate({discardsUnsentWork: true})}
        onCancel={dialog.close}
      />
    </>
  );
}
