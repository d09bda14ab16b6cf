import {Canvas, Circle, Line, Path, vec} from '@shopify/react-native-skia';
import {area, curveMonotoneX, line} from 'd3-shape';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {spacing, useTheme} from '../../styles';
import {formatCompactMoney, formatUnitPrice} from '../../utils/money';
import {
  findNearestIndex,
  getMonthPositions,
  getPriceTicks,
} from './chartScales';
import {formatMonthAndYear} from './priceText';

const HEIGHT = 136;
// Half the line height of a tick's label, so that each label centers on its grid line.
const PADDING = 8;
const POINT_RADIUS = 3;
const SELECTED_POINT_RADIUS = 5;

function formatTick(price, ticks) {
  const step = ticks[1] - ticks[0];
  const isCompact = step >= 1 && (price < 1e4 || step >= price / 10);
  return isCompact ? formatCompactMoney(price) : formatUnitPrice(price);
}

function PlotCanvas({series, ticks, xValues, width, selectedIndex}) {
  const {colors} = useTheme();
  const [min, max] = [ticks[0], ticks[ticks.length - 1]];
  const getY = price =>
    PADDING +
    (HEIGHT - 2 * PADDING) * (1 - (Math.min(price, max) - min) / (max - min));
  const getX = (_, index) => xValues[index];
  const bandPath = area(
    getX,
    point => getY(point.lower_price),
    point => getY(point.upper_price),
  ).curve(curveMonotoneX)(series);
  const medianPath = line(getX, point => getY(point.median_price)).curve(
    curveMonotoneX,
  )(series);
  const selectedX = xValues[selectedIndex];
  return (
    <Canvas style={{width, height: HEIGHT}}>
      {ticks.map(tick => (
        <Line
          key={tick}
          p1={vec(0, getY(tick))}
          p2={vec(width, getY(tick))}
          color={colors.border}
          strokeWidth={1}
        />
      ))}
      <Path path={bandPath} color={colors.secondary} opacity={0.2} />
      <Line
        p1={vec(selectedX, PADDING)}
        p2={vec(selectedX, HEIGHT - PADDING)}
        color={colors.accent}
        strokeWidth={1.5}
      />
      <Path
        path={medianPath}
        color={colors.primary}
        style="stroke"
        strokeWidth={2.5}
        strokeCap="round"
      />
      {series.map((point, index) => (
        <Circle
          key={point.month}
          c={vec(xValues[index], getY(point.median_price))}
          r={index === selectedIndex ? SELECTED_POINT_RADIUS : POINT_RADIUS}
          color={index === selectedIndex ? colors.accent : colors.primary}
        />
      ))}
    </Canvas>
  );
}

function AxisLabel({children}) {
  return (
    <Text variant="caption" color="textSecondary" allowFontScaling={false}>
      {children}
    </Text>
  );
}

/** Monthly medians over their band. A touch selects the nearest month. */
export default function PricePlot({series, selectedIndex, onSelect}) {
  const [width, setWidth] = useState(0);
  const ticks = getPriceTicks(series);
  const maxTick = ticks[ticks.length - 1];
  const isClipped = series.some(point => point.upper_price > maxTick);
  const xValues = getMonthPositions(series).map(
    position => PADDING + position * (width - 2 * PADDING),
  );
  const selectNearest = ({nativeEvent}) =>
    onSelect(findNearestIndex(xValues, nativeEvent.locationX));
  return (
    <View style={styles.chart}>
      <View style={styles.priceAxis}>
        {ticks.map(tick => (
          <AxisLabel key={tick}>
            {formatTick(tick, ticks)}
            {isClipped && tick === maxTick && '+'}
          </AxisLabel>
        ))}
      </View>
      <View style={styles.plot}>
        <View
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectNearest}
          onResponderMove={selectNearest}
          style={styles.touchArea}>
          {width > 0 && (
            <View style={styles.drawing}>
              <PlotCanvas
                series={series}
                ticks={ticks}
                xValues={xValues}
                width={width}
                selectedIndex={selectedIndex}
              />
            </View>
          )}
        </View>
        <View style={styles.monthAxis}>
          <AxisLabel>{formatMonthAndYear(series[0].month)}</AxisLabel>
          <AxisLabel>
            {formatMonthAndYear(series[series.length - 1].month)}
          </AxisLabel>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: spacing.sm},
  priceAxis: {
    height: HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: {flex: 1},
  touchArea: {height: HEIGHT},
  // The touch area must be the target, since `locationX` is relative to it.
  drawing: {pointerEvents: 'none'},
  monthAxis: {flexDirection: 'row', justifyContent: 'space-between'},
});
