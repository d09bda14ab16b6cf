import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';

import {Text, TextLink} from '../../components';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../styles';
import {STORES} from './stores';

export default function RenewalTerms({store}) {
  const {t} = useTranslation('subscription');
  const {apiUrl} = useServices();
  return (
    <View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('terms.renewal', {store: STORES[store].name})}
      </Text>
      <View style={styles.links}>
        {['terms', 'privacy'].map(page => (
          <TextLink
            key={page}
            role="link"
            label={t(`links.${page}`)}
            onPress={() => Linking.openURL(`${apiUrl}/${page}`)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
