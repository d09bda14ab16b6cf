import {createStyles} from '../styles';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function TextLink({
  label,
  icon,
  color = 'primary',
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.link, style]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({spacing, touchTarget}) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: touchTarget,
    minHeight: touchTarget,
  },
  label: {flexShrink: 1},
}));
