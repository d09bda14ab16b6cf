import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../hooks/useDisclosure';
import ConfirmDialog from './ConfirmDialog';
import IconButton from './IconButton';

/** Runs `mutation` after a confirmation that shows `title` and `message`. */
export default function HeaderDeleteButton({label, title, message, mutation}) {
  const {t} = useTranslation();
  const dialog = useDisclosure();

  return (
    <>
      <IconButton
        icon="trash-outline"
        variant="header"
        label={label}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isDestructive
        isOpen={dialog.isOpen && !mutation.isSuccess}
        title={title}
        message={message}
        confirmLabel={t('actions.delete')}
        isBusy={mutation.isPending}
        error={mutation.error}
        onConfirm={mutation.mutate}
        onCancel={dialog.close}
      />
    </>
  );
}
