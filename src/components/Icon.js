import {Ionicons} from '@react-native-vector-icons/ionicons';
import {useTheme} from '../styles';

export default function Icon({
  name,
  size = 20,
  color = 'textSecondary',
  style,
}) {
  const {colors} = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
