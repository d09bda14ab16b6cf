import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {usePushPermission} from '../../hooks/usePushPermission';
import {useServices} from '../../services/ServicesContext';

export default function PushPermissionBanner() {
  const {t} = useTranslation('alerts');
  const {permissions} = useServices();
  const {permission, requestPermission} = usePushPermission();
  if (!permission || permission === 'granted') {
    return null;
  }
  const isDenied = permission === 'denied';
  return (
    <Banner
      tone={isDenied ? 'warning' : 'primary'}
      icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
      title={t(`permission.${permission}.title`)}
      message={t(`permission.${permission}.message`)}
      actionLabel={t(`permission.${permission}.action`)}
      onAction={() =>
        isDenied ? permissions.openSettings() : requestPermission()
      }
    />
  );
}
