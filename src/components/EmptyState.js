import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles';
import Button from './Button';
import Illustration from './Illustration';
import Text from './Text';

export default function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  children,
  style,
}) {
  return (
    <View style={[styles.container, style]}>
      {illustration && <Illustration name={illustration} />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {Boolean(actionLabel && onAction) && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          onPress={() => onAction()}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  texts: {width: '100%', maxWidth: 320, gap: spacing.sm},
});
