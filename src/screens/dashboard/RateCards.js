import {Canvas, Circle, Group, Path} from '@shopify/react-native-skia';
import {arc} from 'd3-shape';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Text} from '../../components';
import {spacing, useTheme} from '../../styles';

const NO_VALUE = '—';
const RING_RADIUS = 24;
const RING_THICKNESS = 7;

const createRingPath = arc()
  .innerRadius(RING_RADIUS - RING_THICKNESS)
  .outerRadius(RING_RADIUS)
  .cornerRadius(RING_THICKNESS / 2)
  .startAngle(0);

function WinRateRing({percent}) {
  const {colors} = useTheme();
  return (
    <Canvas style={styles.ring}>
      <Group transform={[{translateX: RING_RADIUS}, {translateY: RING_RADIUS}]}>
        <Circle
          cx={0}
          cy={0}
          r={RING_RADIUS - RING_THICKNESS / 2}
          color={colors.primaryTint}
          style="stroke"
          strokeWidth={RING_THICKNESS}
        />
        {percent > 0 && (
          <Path
            path={createRingPath({endAngle: (2 * Math.PI * percent) / 100})}
            color={colors.success}
          />
        )}
      </Group>
    </Canvas>
  );
}

function RateCard({title, figure, hint, onPress, children}) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {title}
      </Text>
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="figure">{figure}</Text>
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

export default function RateCards({dashboard, onOpenFigure}) {
  const {t} = useTranslation('dashboard');
  const {
    win_rate: winRate,
    awarded_count: awarded,
    lost_count: lost,
  } = dashboard;
  return (
    <View style={styles.row}>
      <RateCard
        title={t('winRate.title')}
        figure={winRate === null ? NO_VALUE : `${winRate}%`}
        hint={t('winRate.ratio', {awarded, decided: awarded + lost})}
        onPress={() => onOpenFigure('win_rate')}>
        <WinRateRing percent={winRate} />
      </RateCard>
      <RateCard
        title={t('score.title')}
        figure={dashboard.average_score ?? NO_VALUE}
        hint={t('score.hint')}
        onPress={() => onOpenFigure('average_score')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  card: {flex: 1, paddingVertical: 14, paddingRight: spacing.md},
  content: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1},
  ring: {
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    pointerEvents: 'none',
  },
});
