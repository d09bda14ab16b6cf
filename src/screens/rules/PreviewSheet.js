import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Card, Sheet, Text} from '../../components';
import {createStyles} from '../../styles';
import {formatCount} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import ScoreColumn from '../feed/ScoreColumn';
import {formatBuyer} from '../notice/noticeText';

function Figure({count, label}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Text variant="figure" color="primary">
        {formatCount(count)}
      </Text>
      <Text variant="caption" color="primary">
        {label}
      </Text>
    </View>
  );
}

function ExampleList({title, hint, examples}) {
  const styles = useStyles();
  if (examples.length === 0) {
    return null;
  }
  return (
    <View style={styles.examples}>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      {examples.map(({score, notice}) => (
        <Card key={notice.id} isPadded={false} style={styles.example}>
          <ScoreColumn score={score} />
          <View style={styles.exampleTexts}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {notice.title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {joinParts(notice.uf, formatBuyer(notice))}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

export default function PreviewSheet({preview, joinBanner, onClose}) {
  const {t} = useTranslation('rules');
  const styles = useStyles();
  const {feed_count: feedCount, alert_count: alertCount} = preview;
  return (
    <Sheet isOpen title={t('preview.title')} onClose={onClose}>
      <View style={styles.figures}>
        <Figure
          count={feedCount}
          label={t('preview.feed', {count: feedCount})}
        />
        <Figure
          count={alertCount}
          label={t('preview.alerts', {count: alertCount})}
        />
      </View>
      {preview.is_estimate && (
        <Text variant="caption" color="textSecondary">
          {t('preview.estimate')}
        </Text>
      )}
      {joinBanner}
      {feedCount === 0 && !joinBanner && (
        <Banner message={t('preview.noMatch')} />
      )}
      <ExampleList
        title={t('preview.excluded', {
          total: formatCount(preview.excluded_count),
        })}
        hint={t('preview.excludedHint')}
        examples={preview.excluded_examples}
      />
      <ExampleList title={t('preview.examples')} examples={preview.examples} />
      <ExampleList
        title={t('preview.nearMisses', {
          total: formatCount(preview.near_miss_count),
        })}
        hint={t('preview.nearMissesHint')}
        examples={preview.near_misses}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  figures: {flexDirection: 'row', gap: spacing.md},
  figure: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  examples: {gap: spacing.sm},
  example: {flexDirection: 'row'},
  exampleTexts: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    padding: spacing.md,
  },
}));
