import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components';
import {usePastAwardsOffer} from '../../hooks/useMarket';
import {formatCount} from '../../utils/numbers';

/** Shown only while the company's past awards can fill `target`, its `catalog` or first `rule`. */
export default function PastAwardsBanner({target}) {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const {data: offer} = usePastAwardsOffer();
  if (!(target === 'rule' ? offer?.rule : offer?.products.length)) {
    return null;
  }
  const {purchase_count: count} = offer;
  return (
    <Banner
      tone="success"
      icon="trophy-outline"
      title={t('offer.found', {count, total: formatCount(count)})}
      message={t(`offer.invitation.${target}`)}
      actionLabel={t('offer.review')}
      onAction={() => navigation.navigate('PastAwardsOffer')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({banner: {alignSelf: 'stretch'}});
