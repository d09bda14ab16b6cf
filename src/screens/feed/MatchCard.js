import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Badge,
  Card,
  DeadlineBadge,
  IconText,
  Text,
  Touchable,
} from '../../components';
import {createStyles} from '../../styles';
import {formatCompactMoney, formatWholeMoney} from '../../utils/money';
import {formatCount} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {describeMatchedItems} from './matchedItems';
import ScoreColumn from './ScoreColumn';

const MIN_COMPACT_VALUE = 1_000_000;

export default function MatchCard({
  match,
  header,
  footer,
  disabled,
  onOpen,
  onOpenMenu,
}) {
  const {t} = useTranslation('feed');
  const styles = useStyles();
  const navigation = useNavigation();
  const {notice} = match;
  const formatValue =
    Number(notice.estimated_value) >= MIN_COMPACT_VALUE
      ? formatCompactMoney
      : formatWholeMoney;
  const distanceKm = match.distance_km ?? null;
  const location = joinParts(
    distanceKm !== 0 && notice.uf,
    distanceKm !== null &&
      t('distance', {count: distanceKm, distance: formatCount(distanceKm)}),
  );
  const benefit = notice.small_business_benefit;

  return (
    <Card isPadded={false}>
      {header}
      <View style={styles.row}>
        <ScoreColumn
          score={match.score}
          isUnseen={match.is_unseen}
          menuLabel={t('actions.menu', {title: notice.title})}
          onOpenMenu={onOpenMenu && (() => onOpenMenu(match))}
        />
        <Touchable
          disabled={disabled}
          onPress={() =>
            onOpen
              ? onOpen(match)
              : navigation.navigate('NoticeDetail', {noticeId: notice.id})
          }
          style={styles.content}>
          <Text variant="cardTitle" numberOfLines={3}>
            {notice.title}
          </Text>
          <View style={styles.agencyRow}>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.agency}>
              {notice.agency}
            </Text>
            {Boolean(location) && (
              <Text
                variant="caption"
                color="textSecondary"
                style={styles.location}>
                · {location}
              </Text>
            )}
          </View>
          {Boolean(notice.unit_name) && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.unit}>
              {notice.unit_name}
            </Text>
          )}
          <View style={styles.facts}>
            <Text variant="bodyStrong">
              {formatValue(notice.estimated_value)}
            </Text>
            <DeadlineBadge
              deadline={notice.proposal_deadline}
              status={notice.status}
            />
          </View>
          {match.item_count > 0 && (
            <Badge
              tone="success"
              icon="cube-outline"
              isUppercase={false}
              label={describeMatchedItems(match, t)}
            />
          )}
          <IconText
            icon="sparkles"
            iconColor="primary"
            numberOfLines={3}
            style={styles.reason}>
            {benefit && `${t(`benefits.${benefit}`)} · `}
            {match.reason_line}
          </IconText>
        </Touchable>
      </View>
      {footer}
    </Card>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  row: {flexDirection: 'row'},
  content: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  agencyRow: {flexDirection: 'row', gap: spacing.xs},
  agency: {flexShrink: 1},
  unit: {marginTop: -spacing.xs},
  location: {flexShrink: 0},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  reason: {
    alignItems: 'flex-start',
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
