import {StyleSheet, View} from 'react-native';
import {getToneColor, radius, useTheme} from '../styles';
import Icon from './Icon';

export default function IconTile({icon, tone = 'primary', size = 40, style}) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor},
        style,
      ]}>
      <Icon name={icon} size={size / 2} color={getToneColor(tone)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
