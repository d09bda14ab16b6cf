import {useContext, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  clamp,
  useAnimatedScrollHandler,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {CollapseContext} from './CollapseContext';

const FRAME_INTERVAL_MS = 16;

/** The height at the top of a list that an expanded `CollapsingHeader` covers. */
export function useCollapseDistance() {
  return useContext(CollapseContext)?.distance ?? 0;
}

function HeaderLinkedScroll({
  component: ScrollComponent,
  collapse,
  ...scrollProps
}) {
  const {distance, offset} = collapse;
  const scrollY = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(event => {
    scrollY.value = event.contentOffset.y;
    offset.value = clamp(event.contentOffset.y, 0, distance);
  });
  // The header's height can change without a scroll, as when a badge wraps.
  useEffect(() => {
    if (scrollY.get() > 0) {
      offset.set(Math.min(scrollY.get(), distance));
    }
  }, [distance, offset, scrollY]);
  // The next tab starts at its top.
  useEffect(() => () => offset.set(withTiming(0)), [offset]);
  return (
    <View style={[styles.frame, {marginTop: -distance}]}>
      <ScrollComponent
        {...scrollProps}
        onScroll={onScroll}
        scrollEventThrottle={FRAME_INTERVAL_MS}
        scrollIndicatorInsets={{top: distance}}
      />
    </View>
  );
}

/**
 * Renders `component`. Inside a `CollapsingHeader` it renders `animatedComponent`
 * instead, which extends under the header and collapses it. The caller pads its
 * content by `useCollapseDistance`.
 */
export default function CollapsingScroll({
  component: ScrollComponent,
  animatedComponent,
  ...scrollProps
}) {
  const collapse = useContext(CollapseContext);
  return collapse ? (
    <HeaderLinkedScroll
      component={animatedComponent}
      collapse={collapse}
      {...scrollProps}
    />
  ) : (
    <ScrollComponent {...scrollProps} />
  );
}

const styles = StyleSheet.create({frame: {flex: 1}});
