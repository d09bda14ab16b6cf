import {ScrollView, StyleSheet} from 'react-native';
import {useScrollEndPadding} from '../hooks/useBottomInset';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {spacing} from '../styles';

export default function ScreenScroll({
  onRefresh,
  hasFloatingButton,
  contentContainerStyle,
  ...scrollProps
}) {
  const paddingBottom = useScrollEndPadding(hasFloatingButton);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        {paddingBottom},
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.lg, gap: spacing.md},
});
