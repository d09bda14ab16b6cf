import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, TextLink} from '../../components';
import {useMarkOverviewSeen} from '../../hooks/useOverview';
import {showErrorToast} from '../../stores/toastStore';
import {spacing} from '../../styles';

export default function NewMatchToolbar({asOf, organizationId, onMarked}) {
  const {t} = useTranslation('overview');
  const mutation = useMarkOverviewSeen();

  function markAllSeen() {
    mutation.mutate(
      {as_of: asOf, org_id: organizationId},
      {onSuccess: onMarked, onError: error => showErrorToast(error)},
    );
  }

  return (
    <View style={styles.toolbar}>
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {t('sinceLastVisit')}
      </Text>
      <TextLink
        icon="checkmark-done"
        label={t('feed:markAllSeen')}
        disabled={mutation.isPending}
        onPress={markAllSeen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the invisible part of the touch target.
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
  caption: {flex: 1},
});
