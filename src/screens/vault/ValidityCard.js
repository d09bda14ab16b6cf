import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {Badge, Card, Text} from '../../components';
import {getToneColor, spacing} from '../../styles';
import {formatDate, getDaysUntil} from '../../utils/dates';
import {getKind} from './documentKinds';
import {
  getDocumentState,
  getFlag,
  getStateLabel,
  STATE_STYLES,
} from './documentStates';

function describeRemainingDays(t, expiresAt) {
  const dayCount = getDaysUntil(expiresAt);
  if (dayCount === 0) {
    return t('expiry.today');
  }
  return t(dayCount > 0 ? 'expiry.remaining' : 'expiry.elapsed', {
    count: Math.abs(dayCount),
  });
}

function DateColumn({label, value}) {
  return (
    <View accessible style={styles.column}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="cardTitle">{value}</Text>
    </View>
  );
}

export default function ValidityCard({document}) {
  const {t} = useTranslation('vault');
  const {title, issued_at, expires_at} = document;
  const state = getDocumentState(document);
  const {tone} = STATE_STYLES[state];
  const kind = getKind(document);
  const kindName = t(`kinds.${kind}`);
  return (
    <Card style={styles.card}>
      <View style={styles.statusRow}>
        <Badge tone={tone} label={getStateLabel(t, state, kind)} />
        {expires_at && !getFlag(document) && (
          <Text variant="captionStrong" color={getToneColor(tone)}>
            {describeRemainingDays(t, expires_at)}
          </Text>
        )}
      </View>
      <View>
        <Text role="heading" variant="heading" selectable>
          {title}
        </Text>
        <Text color="textSecondary">
          {kindName === title ? t(`sections.${document.type}`) : kindName}
        </Text>
      </View>
      <Divider />
      <View style={styles.dates}>
        <DateColumn
          label={t('fields.issuedAt')}
          value={formatDate(issued_at)}
        />
        <DateColumn
          label={t('fields.expiresAt')}
          value={expires_at ? formatDate(expires_at) : t('expiry.none')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  dates: {flexDirection: 'row', gap: spacing.md},
  column: {flex: 1, gap: 2},
});
