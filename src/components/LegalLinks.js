import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {openWebPage} from '../navigation/openWebPage';
import {useServices} from '../services/ServicesContext';
import {spacing} from '../styles';
import TextLink from './TextLink';

const LEGAL_PAGES = ['terms', 'privacy'];

export default function LegalLinks() {
  const {t} = useTranslation();
  const {apiUrl} = useServices();
  return (
    <View style={styles.row}>
      {LEGAL_PAGES.map(page => (
        <TextLink
          key={page}
          role="link"
          label={t(`legal.${page}`)}
          onPress={() => openWebPage(`${apiUrl}/${page}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
