import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TextLink} from '../../components';
import {useEntitlement} from '../../hooks/useEntitlement';
import {spacing} from '../../styles';

/** Leads from a search for tenders to the prices of the same words. Hidden on the free tier. */
export default function PriceSearchLink({q}) {
  const {t} = useTranslation('prices');
  const navigation = useNavigation();
  return (
    useEntitlement().isPremium && (
      <TextLink
        icon="pricetags-outline"
        label={t('search.link')}
        onPress={() => navigation.navigate('PriceSearch', {q})}
        style={styles.link}
      />
    )
  );
}

// The negative margin offsets the invisible part of the touch target.
const styles = StyleSheet.create({
  link: {alignSelf: 'flex-start', marginVertical: -spacing.sm},
});
