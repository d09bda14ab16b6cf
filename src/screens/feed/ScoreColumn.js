import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, Text} from '../../components';
import {createStyles} from '../../styles';

const ALERT_THRESHOLD = 70;

export default function ScoreColumn({score, isUnseen, menuLabel, onOpenMenu}) {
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
        {isUnseen && (
          <View style={styles.unseen}>
            <Text variant="badge" color="headerEnd" maxFontSizeMultiplier={1}>
              {t('unseen')}
            </Text>
          </View>
        )}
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

const useStyles = createStyles(({colors, radius, spacing}) => ({
  column: {
    width: 54,
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.primaryTint,
  },
  strong: {backgroundColor: colors.primaryFill},
  unseen: {
    marginTop: spacing.sm,
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  score: {alignItems: 'center', paddingVertical: spacing.md},
}));
