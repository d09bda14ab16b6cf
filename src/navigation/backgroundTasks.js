import {useLayoutEffect} from 'react';
import {useAccountSync, useAccountSyncOnNavigation} from '../hooks/useAccount';
import {useAgendaSync} from '../hooks/useAgenda';
import {useEntitlement} from '../hooks/useEntitlement';
import {useCurrentUser} from '../hooks/useSession';
import i18n from '../locales';
import {setLanguage} from '../offline/languagePreference';
import PushListener from '../screens/alerts/PushListener';
import BoardSync from '../screens/board/BoardSync';
import PurchaseListener from '../screens/subscription/PurchaseListener';
import QueueRunner from './QueueRunner';
import UploadRunner from './UploadRunner';

/** Mounted while a user is signed in. */
export function AccountTasks() {
  const language = useCurrentUser()?.language;
  useAccountSync();

  useLayoutEffect(() => {
    if (language && language !== i18n.language) {
      setLanguage(language);
    }
  }, [language]);

  return <QueueRunner />;
}

/** Mounted while an organization is active. */
export function OrganizationTasks() {
  // Cached in advance, so that the premium gates also work offline.
  useEntitlement();
  useAgendaSync();
  useAccountSyncOnNavigation();
  return (
    <>
      <BoardSync />
      <PurchaseListener />
      <PushListener />
      <UploadRunner />
    </>
  );
}
