import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useEntitlement} from '../hooks/useEntitlement';
import Banner from './Banner';

/** Shown only when the organization is known to be on the free tier. */
export default function PremiumBanner({feature, ...bannerProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {entitlement, isPremium} = useEntitlement();
  if (!entitlement || isPremium) {
    return null;
  }
  return (
    <Banner
      icon="diamond-outline"
      title={t(`premium.${feature}.title`)}
      message={t(`premium.${feature}.message`)}
      actionLabel={t('premium.seePlans')}
      onAction={() => navigation.navigate('Subscription', {feature})}
      {...bannerProps}
    />
  );
}
