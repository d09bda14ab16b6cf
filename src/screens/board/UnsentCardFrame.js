import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Button, Card, Text, TextLink} from '../../components';
import {spacing} from '../../styles';

/** The layout of an entry of Unsent changes. It has buttons if it has `onApply`. */
export default function UnsentCardFrame({
  badgeLabel,
  badgeTone,
  title,
  subtitle,
  applyLabel,
  isBusy,
  onOpen,
  onApply,
  onDiscard,
  children,
}) {
  const {t} = useTranslation('board');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge tone={badgeTone} label={badgeLabel} />
        {onOpen && (
          <TextLink
            label={t('unsent.open')}
            onPress={onOpen}
            style={styles.link}
          />
        )}
      </View>
      <View>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {children}
      {onApply && (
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
            label={applyLabel}
            isBusy={isBusy}
            onPress={() => onApply()}
          />
        </View>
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
