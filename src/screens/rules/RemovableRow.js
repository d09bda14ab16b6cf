import {useTranslation} from 'react-i18next';
import {IconButton, ListRow} from '../../components';
import {createStyles} from '../../styles';

export default function RemovableRow({label, onRemove, ...rowProps}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <IconButton
          icon="close"
          label={t('removeItem', {label})}
          onPress={onRemove}
        />
      }
      style={styles.row}
    />
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: 0,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
