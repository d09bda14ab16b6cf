import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  FadeIn,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useIsShortWindow} from '../../hooks/useWindowSize';
import {spacing} from '../../styles';
import Header from '../Header';
import Text from '../Text';
import {CollapseContext} from './CollapseContext';

// The share of the distance after which the title moves to the bar.
const COLLAPSED_SHARE = 0.6;
// Above this scale the bar's two lines would make it taller, and move the content.
const MAX_BAR_FONT_SCALE = 1.15;

function BarTexts({eyebrow, title, isCollapsed}) {
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  };
  return (
    <>
      {Boolean(eyebrow) && (
        <Text variant="caption" color="onHeaderMuted" {...textProps}>
          {eyebrow}
        </Text>
      )}
      {isCollapsed && (
        <Animated.View entering={FadeIn}>
          <Text
            role="heading"
            variant="heading"
            color="onHeader"
            {...textProps}>
            {title}
          </Text>
        </Animated.View>
      )}
    </>
  );
}

/**
 * A header whose `title` and `details` scroll away with the `ScreenScroll` or `PagedList`
 * that is the first of `children`. The bar and `pinned`, such as tabs, stay.
 *
 * Only transforms are animated: resizing a list under the finger makes it jitter.
 */
export default function CollapsingHeader({
  eyebrow,
  title,
  details,
  actions,
  pinned,
  children,
}) {
  const isCompact = useIsShortWindow();
  const offset = useSharedValue(0);
  const [distance, setDistance] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapse = useMemo(() => ({distance, offset}), [distance, offset]);

  useAnimatedReaction(
    () => offset.value > distance * COLLAPSED_SHARE,
    (isPast, wasPast) => {
      if (isPast !== Boolean(wasPast)) {
        scheduleOnRN(setIsCollapsed, isPast);
      }
    },
  );
  const raisedStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -offset.value}],
  }));
  const stationaryStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.value}],
  }));
  const fadingStyle = useAnimatedStyle(() => ({
    opacity: distance > 0 ? 1 - offset.value / distance : 1,
  }));

  return (
    <>
      <Animated.View style={[styles.panel, raisedStyle]}>
        <Header
          hasBack
          eyebrow={
            <BarTexts
              eyebrow={eyebrow}
              title={title}
              isCollapsed={isCollapsed}
            />
          }
          actions={actions}
          titleRowStyle={stationaryStyle}
          style={styles.header}>
          <Animated.View style={[styles.clip, stationaryStyle]}>
            <Animated.View style={[raisedStyle, fadingStyle]}>
              <View
                aria-hidden={isCollapsed}
                onLayout={event => setDistance(event.nativeEvent.layout.height)}
                style={styles.details}>
                <Text
                  role="heading"
                  variant={isCompact ? 'heading' : 'title'}
                  color="onHeader"
                  numberOfLines={isCompact ? 2 : 3}
                  maxFontSizeMultiplier={1.4}>
                  {title}
                </Text>
                {details}
              </View>
            </Animated.View>
          </Animated.View>
        </Header>
        {pinned}
      </Animated.View>
      <CollapseContext value={collapse}>{children}</CollapseContext>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {zIndex: 1},
  header: {gap: 0, paddingBottom: spacing.xs},
  clip: {overflow: 'hidden', pointerEvents: 'box-none'},
  details: {gap: spacing.sm, paddingBottom: spacing.sm},
});
