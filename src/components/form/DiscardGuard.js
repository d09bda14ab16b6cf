import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnsavedInput} from '../../stores/unsavedInputStore';
import ConfirmDialog from '../ConfirmDialog';

/** Asks for confirmation before the screen is removed or the organization changes, while `isEnabled`. */
export default function DiscardGuard({isEnabled}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  useUnsavedInput(isEnabled);
  usePreventRemove(isEnabled, ({data}) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isDestructive
      isOpen={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
