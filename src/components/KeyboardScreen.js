import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import Screen from './Screen';

export default function KeyboardScreen({children, ...screenProps}) {
  // An edge-to-edge Android window is not resized by the keyboard, so both
  // platforms need the padding behavior.
  return (
    <Screen {...screenProps}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
