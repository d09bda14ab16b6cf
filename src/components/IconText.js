import {View} from 'react-native';
import {createStyles} from '../styles';
import Icon from './Icon';
import Text from './Text';

export default function IconText({
  icon,
  color = 'textSecondary',
  iconColor = color,
  variant = 'caption',
  style,
  ...textProps
}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={15} color={iconColor} />
      <Text
        variant={variant}
        color={color}
        style={styles.text}
        {...textProps}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flexShrink: 1},
}));
