import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Button} from '../../components';
import {spacing} from '../../styles';
import {getErrorMessage} from '../../utils/errors';

/** `entry.error` is absent when the question was asked before a restart. */
export default function UnansweredBanner({entry, onRetry, onDiscard}) {
  const {t} = useTranslation('chat');
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        message={
          entry.error
            ? getErrorMessage(entry.error, 'chat')
            : t('unanswered.message')
        }
      />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="text"
          label={t('common:discard.confirm')}
          onPress={onDiscard}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('common:actions.retry')}
          onPress={onRetry}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  actions: {flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm},
});
