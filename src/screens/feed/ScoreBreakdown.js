import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  PremiumBanner,
  SectionTitle,
  Text,
  TextLink,
} from '../../components';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useNoticeMatch} from '../../hooks/useMatches';
import {createStyles} from '../../styles';

function ScorePart({part}) {
  const {t, i18n} = useTranslation('feed');
  const styles = useStyles();
  const isCounted = part.max_points > 0;
  return (
    <View accessible style={styles.part}>
      <View style={styles.row}>
        <Text variant="bodyStrong" style={styles.label}>
          {t(`breakdown.terms.${part.term}`)}
        </Text>
        {isCounted && (
          <Text
            variant="captionStrong"
            color={part.points > 0 ? 'primary' : 'textSecondary'}>
            {t('breakdown.points', {
              points: part.points.toLocaleString(i18n.language),
              maxPoints: part.max_points.toLocaleString(i18n.language),
            })}
          </Text>
        )}
      </View>
      {isCounted && (
        <View style={styles.track}>
          <View style={[styles.bar, {flex: part.points / part.max_points}]} />
        </View>
      )}
      <Text variant="caption" color="textSecondary">
        {part.reason}
      </Text>
    </View>
  );
}

/** Renders nothing for a notice that no rule matched. */
export default function ScoreBreakdown({noticeId}) {
  const {t} = useTranslation('feed');
  const styles = useStyles();
  const navigation = useNavigation();
  const {isPremium} = useEntitlement();
  const {data: match} = useNoticeMatch(noticeId);
  if (!match) {
    return null;
  }
  const isCatalogUnused = match.parts.some(part => part.max_points === 0);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.label}>
          <SectionTitle title={t('breakdown.title')} />
          {Boolean(match.rule_name) && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {t('breakdown.rule', {name: match.rule_name})}
            </Text>
          )}
        </View>
        <View accessible style={styles.score}>
          <Text variant="figure" color="primary">
            {match.score}
          </Text>
          <Text variant="caption" color="primary">
            {t('points')}
          </Text>
        </View>
      </View>
      {match.parts.map(part => (
        <ScorePart key={part.term} part={part} />
      ))}
      {isCatalogUnused && isPremium && (
        <TextLink
          icon="cube-outline"
          label={t('breakdown.openCatalog')}
          onPress={() => navigation.navigate('Catalog')}
          style={styles.link}
        />
      )}
      <PremiumBanner feature="matchmaking" />
    </Card>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  card: {gap: spacing.md},
  part: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
  link: {marginVertical: -spacing.sm},
  score: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  bar: {borderRadius: radius.round, backgroundColor: colors.primary},
}));
