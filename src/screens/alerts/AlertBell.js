import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components';
import {useUnreadAlertCount} from '../../hooks/useAlerts';

export default function AlertBell() {
  const {t} = useTranslation('alerts');
  const navigation = useNavigation();
  const count = useUnreadAlertCount();
  return (
    <IconButton
      icon="notifications-outline"
      variant="header"
      label={count > 0 ? t('bell', {count}) : t('title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
