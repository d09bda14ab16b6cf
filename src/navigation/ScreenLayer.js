import {StyleSheet, View} from 'react-native';
import {useOverlayStore} from '../stores/overlayStore';

/**
 * Hides the screens from screen readers while an overlay is open. `aria-modal`
 * is not enough: Android ignores it, and iOS hides only the view's siblings.
 */
export default function ScreenLayer({children}) {
  const isCovered = useOverlayStore(state => state.openCount > 0);

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({layer: {flex: 1}});
