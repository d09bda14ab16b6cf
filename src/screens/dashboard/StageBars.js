import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Text, Touchable} from '../../components';
import {radius, spacing, useTheme} from '../../styles';
import {formatCount} from '../../utils/numbers';
import {OPEN_STAGES} from '../../utils/stages';
import {STAGE_APPEARANCES} from '../board/stageAppearance';

const BAR_HEIGHT = 10;

function StageBar({stage, count, maxCount, onPress}) {
  const {t} = useTranslation('board');
  const {colors, touchTarget} = useTheme();
  const backgroundColor =
    colors[
      OPEN_STAGES.includes(stage) ? 'secondary' : STAGE_APPEARANCES[stage].color
    ];
  return (
    <Touchable onPress={onPress} style={[styles.row, {minHeight: touchTarget}]}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {t(`stages.${stage}`)}
      </Text>
      <View style={[styles.track, {backgroundColor: colors.divider}]}>
        {count > 0 && (
          <View
            style={[
              styles.bar,
              {width: `${(count / maxCount) * 100}%`, backgroundColor},
            ]}
          />
        )}
      </View>
      <Text variant="bodyStrong" align="right" style={styles.count}>
        {formatCount(count)}
      </Text>
    </Touchable>
  );
}

export default function StageBars({stageCounts, onOpenFigure}) {
  const {t} = useTranslation('dashboard');
  const maxCount = Math.max(...stageCounts.map(({count}) => count));
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('byStage')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('byStageHint')}
      </Text>
      {stageCounts.map(({stage, count}) => (
        <StageBar
          key={stage}
          stage={stage}
          count={count}
          maxCount={maxCount}
          onPress={() => onOpenFigure(stage)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {minWidth: 84},
  track: {flex: 1, height: BAR_HEIGHT, borderRadius: radius.round},
  bar: {height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.round},
  count: {minWidth: spacing.xl},
});
