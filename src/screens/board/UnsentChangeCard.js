import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Badge,
  Banner,
  Button,
  Card,
  IconText,
  Text,
  TextLink,
} from '../../components';
import {useOrganizations} from '../../hooks/useSession';
import {openRoute} from '../../navigation/openRoute';
import {MUTATION_HANDLERS} from '../../offline/mutationHandlers';
import {retryMutation} from '../../offline/mutationQueue';
import {findOrganization} from '../../stores/sessionStore';
import {showErrorToast} from '../../stores/toastStore';
import {spacing} from '../../styles';
import {formatRelativeTime} from '../../utils/dates';
import {getErrorMessage} from '../../utils/errors';
import {joinParts} from '../../utils/text';

export default function UnsentChangeCard({entry, onDiscard, onEnterValue}) {
  const {t} = useTranslation('board');
  const {id, kind, organizationId, createdAt, error} = entry;
  const organization = findOrganization(useOrganizations(), organizationId);
  const {title, text, route} = MUTATION_HANDLERS[kind].describe(entry);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge label={t(`unsent.kinds.${kind}`)} />
        {organization && (
          <TextLink
            label={t('unsent.open')}
            onPress={() => openRoute({...route, organizationId})}
            style={styles.link}
          />
        )}
      </View>
      <View>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinParts(organization?.legal_name, formatRelativeTime(createdAt))}
        </Text>
      </View>
      <Text selectable>{text}</Text>
      {error ? (
        <>
          <Banner tone="error" message={getErrorMessage(error, 'board')} />
          <View style={styles.actions}>
            <Button
              isCompact
              isExpanded
              variant="outline"
              label={t('unsent.discard')}
              onPress={onDiscard}
            />
            <Button
              isCompact
              isExpanded
              variant="secondary"
              label={t(onEnterValue ? 'move.enterValue' : 'unsent.resend')}
              onPress={
                onEnterValue ?? (() => retryMutation(id).catch(showErrorToast))
              }
            />
          </View>
        </>
      ) : (
        <IconText icon="sync-outline">{t('card.pending')}</IconText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  link: {marginVertical: -spacing.md},
  actions: {flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs},
});
