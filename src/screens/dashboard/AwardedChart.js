import {
  Canvas,
  Circle,
  LinearGradient,
  Path,
  vec,
} from '@shopify/react-native-skia';
import {area, curveMonotoneX, line} from 'd3-shape';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {spacing, useTheme} from '../../styles';
import {formatDate} from '../../utils/dates';
import {getAxisLabels, getCumulativeValues} from './awardedSeries';

const HEIGHT = 96;
const POINT_RADIUS = 4;

function getPoints(values, width) {
  const maxValue = Math.max(...values) || 1;
  const plotWidth = width - 2 * POINT_RADIUS;
  const plotHeight = HEIGHT - 2 * POINT_RADIUS;
  return values.map((value, index) => [
    POINT_RADIUS + (plotWidth * index) / (values.length - 1),
    POINT_RADIUS + plotHeight * (1 - value / maxValue),
  ]);
}

function Plot({values, width}) {
  const {colors} = useTheme();
  const points = getPoints(values, width);
  return (
    <Canvas style={{width, height: HEIGHT}}>
      <Path
        path={area().y0(HEIGHT).curve(curveMonotoneX)(points)}
        opacity={0.25}>
        <LinearGradient
          start={vec(0, 0)}
          end={vec(0, HEIGHT)}
          colors={[colors.primary, colors.surface]}
        />
      </Path>
      <Path
        path={line().curve(curveMonotoneX)(points)}
        color={colors.primary}
        style="stroke"
        strokeWidth={2.5}
        strokeCap="round"
      />
      <Circle
        c={vec(...points[points.length - 1])}
        r={POINT_RADIUS}
        color={colors.primary}
      />
    </Canvas>
  );
}

export default function AwardedChart({dashboard}) {
  const {t} = useTranslation('dashboard');
  const [width, setWidth] = useState(0);
  const label = t('awarded.chart', {
    from: formatDate(dashboard.first_day),
    to: formatDate(dashboard.last_day),
  });
  return (
    <View role="img" aria-label={label} style={styles.chart}>
      <View
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}>
        {width > 0 && (
          <Plot values={getCumulativeValues(dashboard)} width={width} />
        )}
      </View>
      <View style={styles.axis}>
        {getAxisLabels(dashboard).map(axisLabel => (
          <Text
            key={axisLabel}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}>
            {axisLabel}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {marginTop: spacing.xs, gap: spacing.xs, pointerEvents: 'none'},
  plot: {height: HEIGHT},
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
});
