import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, Text} from '../../components';
import {createStyles} from '../../styles';

const ALERT_THRESHOLD = 70;

export default function ScoreColumn({score, menuLabel, onOpenMenu}) {
  const {t} = useTranslation('feed');
  const styles = useStyles();
  const isStrong = score >= ALERT_THRESHOLD;
  const color = isStrong ? 'onHeader' : 'primary';
  return (
    <View style={[styles.column, isStrong && styles.strong]}>
      <View accessible style={styles.score}>
        <Text variant="figure" color={color} maxFontSizeMultiplier={1.2}>
          {score}
        </Text>
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.2}>
          {t('points')}
        </Text>
      </View>
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-horizontal"
          label={menuLabel}
          color={color}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  column: {
    width: 54,
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.primaryTint,
  },
  strong: {backgroundColor: colors.primaryFill},
  score: {alignItems: 'center', paddingVertical: spacing.md},
}));
