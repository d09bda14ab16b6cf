import {useTranslation} from 'react-i18next';
import {Linking, Platform, View} from 'react-native';
import {Button, Card, IconText, Text} from '../../components';
import {useServices} from '../../services/ServicesContext';
import {showToast} from '../../stores/toastStore';
import {createStyles} from '../../styles';

/** A new address, which the server returns only once. */
export default function CalendarAddressCard({url}) {
  const {t} = useTranslation('agenda');
  const styles = useStyles();
  const {share} = useServices();
  // Android has no app that subscribes from a link.
  const canOpenCalendar = Platform.OS === 'ios';
  const showFailure = () => showToast({message: t('common:linkFailed')});
  const openCalendar = () =>
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(showFailure);
  const shareAddress = () =>
    share.shareText({title: t('title'), message: url}).catch(showFailure);

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('calendar.address')}
      </Text>
      <View style={styles.address}>
        <Text selectable variant="caption">
          {url}
        </Text>
      </View>
      <IconText icon="eye-off-outline">{t('calendar.shownOnce')}</IconText>
      {canOpenCalendar && (
        <Button
          icon="calendar-outline"
          label={t('calendar.open')}
          onPress={openCalendar}
        />
      )}
      <Button
        variant={canOpenCalendar ? 'secondary' : 'primary'}
        icon="copy-outline"
        label={t('calendar.share')}
        onPress={shareAddress}
      />
    </Card>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  card: {gap: spacing.md},
  address: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
