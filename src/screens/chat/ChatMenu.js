import {useTranslation} from 'react-i18next';
import {ConfirmDialog, IconButton, OptionSheet} from '../../components';
import {useClearConversation, useSaveChatConsent} from '../../hooks/useChat';
import {useDisclosure} from '../../hooks/useDisclosure';
import {showErrorToast} from '../../stores/toastStore';

export default function ChatMenu({hasConsent}) {
  const {t} = useTranslation('chat');
  const menu = useDisclosure();
  const dialog = useDisclosure();
  const clearConversation = useClearConversation();
  const saveConsent = useSaveChatConsent();
  const actions = {
    clear: dialog.open,
    withdraw: () =>
      saveConsent.mutate(false, {onError: error => showErrorToast(error)}),
  };

  return (
    <>
      <IconButton
        variant="header"
        icon="ellipsis-horizontal"
        label={t('common:actions.moreOptions')}
        onPress={menu.open}
      />
      <OptionSheet
        isOpen={menu.isOpen}
        title={t('title')}
        options={[
          {
            value: 'clear',
            icon: 'trash-outline',
            tone: 'error',
            label: t('menu.clear'),
          },
          hasConsent && {
            value: 'withdraw',
            icon: 'hand-left-outline',
            label: t('menu.withdraw'),
            description: t('menu.withdrawHint'),
          },
        ].filter(Boolean)}
        onSelect={value => actions[value]()}
        onClose={menu.close}
      />
      <ConfirmDialog
        isDestructive
        isOpen={dialog.isOpen}
        title={t('clear.title')}
        message={t('clear.message')}
        confirmLabel={t('clear.confirm')}
        isBusy={clearConversation.isPending}
        error={clearConversation.error}
        onConfirm={() =>
          clearConversation.mutate(undefined, {onSuccess: dialog.close})
        }
        onCancel={dialog.close}
      />
    </>
  );
}
