import {View} from 'react-native';
import {Text} from '../../components';
import {createStyles} from '../../styles';

export default function RankTile({rank}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="label" color="primary" allowFontScaling={false}>
        {rank}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  tile: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.primaryTint,
  },
}));
