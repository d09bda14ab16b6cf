import {View} from 'react-native';
import {createStyles} from '../styles';
import Text from './Text';

function getInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export default function Avatar({name, size = 28, style}) {
  const styles = useStyles();
  return (
    <View
      role="img"
      aria-label={name}
      style={[styles.circle, {width: size, height: size}, style]}>
      <Text
        variant="badge"
        color="onSecondary"
        allowFontScaling={false}
        style={{fontSize: size * 0.38, lineHeight: size * 0.5}}>
        {getInitials(name ?? '')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors, radius}) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.secondary,
  },
}));
