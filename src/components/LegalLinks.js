import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {useServices} from '../services/ServicesContext';
import {showErrorToast} from '../stores/toastStore';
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
          onPress={() =>
            Linking.openURL(`${apiUrl}/${page}`).catch(showErrorToast)
          }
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
