import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../styles';

const FLOATING_BUTTON_CLEARANCE = 88;

export function useIsInsideTabs() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the bottom safe-area inset, or 0 if the tab bar already covers it. */
export function useBottomInset() {
  const isInsideTabs = useIsInsideTabs();
  const insets = useSafeAreaInsets();
  return isInsideTabs ? 0 : insets.bottom;
}

export function useScrollEndPadding(hasFloatingButton) {
  const clearance = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xl;
  return useBottomInset() + clearance;
}
