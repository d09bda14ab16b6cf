import {useTranslation} from 'react-i18next';
import {Button, ConfirmDialog} from '../../../components';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useDeleteOpportunity} from '../../../hooks/useOpportunities';

export default function RemoveCardButton({card}) {
  const {t} = useTranslation('board');
  const closeScreen = useCloseScreen();
  const dialog = useDisclosure();
  const deletion = useDeleteOpportunity();
  return (
    <>
      <Button
        variant="dangerTint"
        icon="trash-outline"
        label={t('detail.remove')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isDestructive
        isOpen={dialog.isOpen}
        title={t('detail.removeTitle')}
        message={t('detail.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(card, {onSuccess: closeScreen})}
        onCancel={dialog.close}
      />
    </>
  );
}
