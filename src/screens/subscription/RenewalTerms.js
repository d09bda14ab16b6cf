import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LegalLinks, Text} from '../../components';
import {STORES} from './stores';

export default function RenewalTerms({store}) {
  const {t} = useTranslation('subscription');
  return (
    <View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('terms.renewal', {store: STORES[store].name})}
      </Text>
      <LegalLinks />
    </View>
  );
}
