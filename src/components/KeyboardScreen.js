import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {spacing} from '../styles';
import Screen from './Screen';

export default function KeyboardScreen({children, ...screenProps}) {
  // The keyboard covers the home indicator, so its inset needs no extra padding.
  const keyboardOffset = Math.min(0, spacing.md - useBottomInset());

  // An edge-to-edge Android window is not resized by the keyboard, so both
  // platforms need the padding behavior.
  return (
    <Screen {...screenProps}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
