import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../styles';

export default function HeaderBackground({style, children}) {
  const {colors} = useTheme();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 0}}
      style={[styles.gradient, style]}>
      <View aria-hidden style={styles.circles}>
        <Svg width={190} height={170} fill="none" stroke={colors.onHeader}>
          <Circle cx={160} cy={10} r={140} strokeWidth={40} opacity={0.035} />
          <Circle cx={160} cy={10} r={100} strokeWidth={40} opacity={0.07} />
          <Circle cx={160} cy={10} r={40} strokeWidth={80} opacity={0.05} />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: {overflow: 'hidden'},
  circles: {position: 'absolute', top: 0, right: 0, pointerEvents: 'none'},
});
