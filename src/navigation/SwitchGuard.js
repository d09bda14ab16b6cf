import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../components';
import {
  clearBlockedAction,
  useUnsavedInputStore,
} from '../stores/unsavedInputStore';

/** Asks before a switch of organization discards unsaved input. */
export default function SwitchGuard() {
  const {t} = useTranslation();
  const blockedAction = useUnsavedInputStore(state => state.blockedAction);
  useEffect(() => clearBlockedAction, []);

  function discardInput() {
    clearBlockedAction();
    blockedAction();
  }

  return (
    <ConfirmDialog
      isDestructive
      isOpen={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.switchMessage')}
      confirmLabel={t('discard.switchConfirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardInput}
      onCancel={clearBlockedAction}
    />
  );
}
