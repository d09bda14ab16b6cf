import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, Text, Touchable} from '../../components';
import {createStyles, useTheme} from '../../styles';

/** Unlike `Chip`, this wraps a long keyword and has separate targets to edit and to remove. */
export default function KeywordChip({keyword, tone, onEdit, onRemove}) {
  const {t} = useTranslation('rules');
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.chip, {backgroundColor}]}>
      <Touchable
        aria-label={t('editItem', {label: keyword})}
        onPress={onEdit}
        style={styles.label}>
        <Text variant="label" color={tone}>
          {keyword}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label={t('common:removeItem', {label: keyword})}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createStyles(({radius, spacing, touchTarget}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radius.control,
  },
  label: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: touchTarget,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
}));
