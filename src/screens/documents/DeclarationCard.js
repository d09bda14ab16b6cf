import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Card, ErrorBanner, Icon, Text, Touchable} from '../../components';
import {useSetConfirmation} from '../../hooks/useProposals';
import {useRole} from '../../hooks/useSession';
import {createStyles, useTheme} from '../../styles';
import {formatDateTime} from '../../utils/dates';

function describeConfirmation(
  t,
  {confirmed_at, confirmed_by_name: name},
  canEdit,
) {
  if (!confirmed_at) {
    return t(canEdit ? 'declarations.confirm' : 'declarations.unconfirmed');
  }
  return t('declarations.confirmedBy', {
    name: name ?? t('formerMember'),
    time: formatDateTime(confirmed_at),
  });
}

export default function DeclarationCard({opportunityId, declaration}) {
  const {t} = useTranslation('documents');
  const styles = useStyles();
  const {colors} = useTheme();
  const {canEdit} = useRole();
  const mutation = useSetConfirmation(opportunityId, declaration);
  const isConfirmed = Boolean(declaration.confirmed_at);
  const title = t(`declarations.kinds.${declaration.kind}`);
  const unconfirmedColor = canEdit ? 'primary' : 'textSecondary';
  const color = isConfirmed ? 'success' : unconfirmedColor;
  return (
    <Card isPadded={false}>
      <View style={styles.content}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text color="textSecondary">{declaration.text}</Text>
        <ErrorBanner error={mutation.error} namespace="documents" />
      </View>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={isConfirmed}
        disabled={!canEdit || mutation.isPending}
        onPress={() => mutation.mutate(!isConfirmed)}
        style={[styles.confirmation, isConfirmed && styles.confirmed]}>
        {mutation.isPending ? (
          <ActivityIndicator color={colors.primary} style={styles.progress} />
        ) : (
          <Icon
            name={isConfirmed ? 'checkbox' : 'square-outline'}
            size={24}
            color={color}
          />
        )}
        <Text variant="label" color={color} style={styles.label}>
          {describeConfirmation(t, declaration, canEdit)}
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  content: {gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.md},
  confirmation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  confirmed: {backgroundColor: colors.successTint},
  progress: {width: 24},
  label: {flex: 1},
}));
