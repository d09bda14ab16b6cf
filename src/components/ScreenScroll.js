import {ScrollView, StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {useScrollEndPadding} from '../hooks/useBottomInset';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {spacing} from '../styles';
import CollapsingScroll, {
  useCollapseDistance,
} from './collapsing/CollapsingScroll';

export default function ScreenScroll({
  onRefresh,
  hasFloatingButton,
  contentContainerStyle,
  ...scrollProps
}) {
  const paddingBottom = useScrollEndPadding(hasFloatingButton);
  const topInset = useCollapseDistance();
  const refreshControl = useRefreshControl(onRefresh, topInset);
  return (
    <CollapsingScroll
      component={ScrollView}
      animatedComponent={Animated.ScrollView}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        {paddingBottom},
        topInset > 0 && {paddingTop: topInset + spacing.lg},
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.lg, gap: spacing.md},
});
