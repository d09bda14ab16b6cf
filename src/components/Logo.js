import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../styles';

export default function Logo({size = 56, color = 'onHeader'}) {
  const {colors} = useTheme();
  const arcProps = {
    fill: 'none',
    stroke: colors[color],
    strokeWidth: 5,
    strokeLinecap: 'round',
  };
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56">
      <Path d="M45 11A24 24 0 1 0 45 45" {...arcProps} />
      <Path d="M37.2 18.8A13 13 0 1 0 37.2 37.2" opacity={0.6} {...arcProps} />
      <Circle cx={46} cy={28} r={5} fill={colors.accent} />
    </Svg>
  );
}
