import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useIsShortWindow} from '../hooks/useWindowSize';
import {createStyles, useTheme} from '../styles';
import Icon from './Icon';

function Panel({colors, ...rectProps}) {
  return (
    <Rect
      rx={10}
      fill={colors.surface}
      stroke={colors.borderStrong}
      {...rectProps}
    />
  );
}

function Lines({d, color, width = 5}) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function CardsScene({colors}) {
  return [28, 74].map(y => (
    <G key={y}>
      <Panel colors={colors} x={30} y={y} width={116} height={38} />
      <Rect
        x={38}
        y={y + 8}
        width={22}
        height={22}
        rx={7}
        fill={y === 28 ? colors.secondary : colors.border}
      />
      <Lines d={`M70 ${y + 14}h62M70 ${y + 25}h36`} color={colors.border} />
    </G>
  ));
}

function DocumentScene({colors}) {
  return (
    <>
      <Panel
        colors={colors}
        x={44}
        y={26}
        width={70}
        height={90}
        transform="rotate(-9 79 71)"
      />
      <Panel colors={colors} x={56} y={22} width={72} height={94} />
      <Lines d="M70 42h26" color={colors.secondary} />
      <Lines d="M70 58h44M70 71h44M70 84h28" color={colors.border} />
    </>
  );
}

function ColumnsScene({colors}) {
  return [3, 2, 1].map((cardCount, columnIndex) => (
    <G key={cardCount} transform={`translate(${28 + columnIndex * 43} 26)`}>
      <Panel colors={colors} width={38} height={22 + cardCount * 22} />
      <Lines d="M9 11h14" color={colors.secondary} width={4} />
      {Array.from({length: cardCount}, (_, index) => (
        <Rect
          key={index}
          x={6}
          y={20 + index * 22}
          width={26}
          height={17}
          rx={5}
          fill={colors.border}
        />
      ))}
    </G>
  ));
}

function BubblesScene({colors}) {
  return (
    <>
      <Rect
        x={70}
        y={26}
        width={78}
        height={30}
        rx={12}
        fill={colors.secondary}
      />
      <Lines d="M84 41h50" color={colors.primaryTint} />
      <Panel colors={colors} x={30} y={64} width={96} height={46} />
      <Lines d="M44 80h64M44 94h40" color={colors.border} />
    </>
  );
}

function ChartScene({colors}) {
  return (
    <>
      <Panel colors={colors} x={32} y={28} width={112} height={82} />
      <Lines
        d="M50 94V84M69 94V76M88 94V80M107 94V68"
        color={colors.border}
        width={9}
      />
      <Lines d="M48 68l21-12 19 6 36-20" color={colors.secondary} width={4} />
    </>
  );
}

function CalendarScene({colors}) {
  return (
    <>
      <Panel colors={colors} x={42} y={30} width={94} height={82} />
      <Lines d="M64 24v14M114 24v14" color={colors.secondary} />
      <Lines
        d="M60 58h2M79 58h2M98 58h2M117 58h2M60 76h2M98 76h2M60 94h2M79 94h2"
        color={colors.border}
        width={10}
      />
      <Circle cx={80} cy={76} r={6} fill={colors.accent} />
    </>
  );
}

function EnvelopeScene({colors}) {
  return (
    <>
      <Panel colors={colors} x={36} y={36} width={106} height={70} />
      <Lines d="M48 49l41 29 41-29" color={colors.secondary} width={4} />
    </>
  );
}

function PeopleScene({colors}) {
  return [
    {x: 50, y: 76, scale: 0.8, color: colors.borderStrong},
    {x: 130, y: 66, scale: 0.8, color: colors.borderStrong},
    {x: 88, y: 62, scale: 1.1, color: colors.secondary},
  ].map(({x, y, scale, color}) => (
    <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle r={30} fill={colors.surface} stroke={colors.borderStrong} />
      <Circle cy={-8} r={9} fill={color} />
      <Path d="M-16 17a16 13 0 0 1 32 0z" fill={color} />
    </G>
  ));
}

const ILLUSTRATIONS = {
  feed: {Scene: CardsScene, icon: 'sparkles'},
  search: {Scene: CardsScene, icon: 'search'},
  alerts: {Scene: CardsScene, icon: 'notifications'},
  catalog: {Scene: CardsScene, icon: 'cube'},
  people: {Scene: PeopleScene, icon: 'briefcase'},
  offline: {Scene: CardsScene, icon: 'cloud-offline'},
  board: {Scene: ColumnsScene, icon: 'albums'},
  vault: {Scene: DocumentScene, icon: 'shield-checkmark'},
  rules: {Scene: DocumentScene, icon: 'options'},
  files: {Scene: DocumentScene, icon: 'attach'},
  error: {Scene: DocumentScene, icon: 'alert'},
  chat: {Scene: BubblesScene, icon: 'sparkles'},
  notes: {Scene: BubblesScene, icon: 'pencil'},
  chart: {Scene: ChartScene, icon: 'trophy'},
  prices: {Scene: ChartScene, icon: 'pricetag'},
  premium: {Scene: ChartScene, icon: 'diamond'},
  calendar: {Scene: CalendarScene, icon: 'checkmark'},
  mail: {Scene: EnvelopeScene, icon: 'link'},
  sent: {Scene: EnvelopeScene, icon: 'checkmark'},
};

export default function Illustration({name}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isCompact = useIsShortWindow();
  const {Scene, icon} = ILLUSTRATIONS[name];
  return (
    <View aria-hidden style={[styles.frame, isCompact && styles.compactFrame]}>
      <Svg width={180} height={140}>
        <Circle cx={90} cy={70} r={68} fill={colors.primaryTint} />
        <Circle cx={157} cy={22} r={5} fill={colors.accent} />
        <Circle cx={14} cy={96} r={3} fill={colors.secondary} />
        <Scene colors={colors} />
      </Svg>
      <View style={styles.emblem}>
        <Icon name={icon} size={22} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radius}) => ({
  frame: {width: 180, height: 140, alignSelf: 'center'},
  // A transform does not affect layout, so the margin removes the freed height.
  compactFrame: {transform: [{scale: 0.7}], marginVertical: -21},
  emblem: {
    position: 'absolute',
    right: 18,
    bottom: 6,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
