import {View} from 'react-native';
import {createStyles} from '../../styles';

export default function ProgressBar({label, fraction, style}) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  track: {
    height: 6,
    marginTop: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  fill: {
    flex: 1,
    minWidth: 6,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
