import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsShortWindow} from '../hooks/useWindowSize';
import {spacing} from '../styles';
import HeaderBackground from './HeaderBackground';
import IconButton from './IconButton';
import Text from './Text';

export default function Header({
  title,
  eyebrow,
  hasBack,
  onBack,
  actions,
  children,
  style,
  titleRowStyle,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsShortWindow();
  const paddingTop =
    useSafeAreaInsets().top + (isCompact ? spacing.xs : spacing.md);
  const paddingBottom =
    (isCompact ? spacing.sm : spacing.md) + (children ? spacing.xs : 0);
  const hasBackButton = Boolean(hasBack || onBack);
  const hasTitleRow = Boolean(title || eyebrow || actions || hasBackButton);

  return (
    <HeaderBackground
      style={[styles.header, {paddingTop, paddingBottom}, style]}>
      {hasTitleRow && (
        <Animated.View style={[styles.titleRow, titleRowStyle]}>
          {hasBackButton && (
            <IconButton
              icon="arrow-back"
              variant="header"
              label={t('actions.back')}
              onPress={onBack ?? (() => navigation.goBack())}
              style={styles.backButton}
            />
          )}
          <View style={styles.titles}>
            {typeof eyebrow === 'string' ? (
              <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
                {eyebrow}
              </Text>
            ) : (
              eyebrow
            )}
            {Boolean(title) && (
              <Text
                role="heading"
                variant="title"
                color="onHeader"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            )}
          </View>
          {actions && <View style={styles.actions}>{actions}</View>}
        </Animated.View>
      )}
      {children}
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', minHeight: 44},
  backButton: {marginLeft: -10, marginRight: spacing.xs},
  titles: {flex: 1},
  actions: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
});
