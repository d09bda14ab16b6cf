import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow} from '../../components';

/** One row that offers the free tier the items' likely prices. */
export default function PriceInvitation() {
  const {t} = useTranslation('prices');
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="diamond-outline"
        title={t('invitation.title')}
        subtitle={t('invitation.message')}
        onPress={() => navigation.navigate('Subscription', {feature: 'prices'})}
      />
    </ListCard>
  );
}
