import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components';
import {createStyles} from '../../styles';

const TIP_NAMES = ['phrase', 'alternative', 'exclusion', 'reference'];

export default function SearchTips() {
  const {t} = useTranslation('search');
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {TIP_NAMES.map(name => (
        <Text key={name} variant="caption" color="primary">
          <Text variant="captionStrong" color="primary">
            {t(`tips.${name}.example`)}
          </Text>{' '}
          {t(`tips.${name}.meaning`)}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  box: {
    alignSelf: 'stretch',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
