import {StyleSheet} from 'react-native';
import {useScrollToFocusedInput} from '../../hooks/useScrollToFocusedInput';
import {spacing} from '../../styles';
import ActionBar from '../ActionBar';
import KeyboardScreen from '../KeyboardScreen';
import ScreenScroll from '../ScreenScroll';

export default function FormScreen({header, footer, ...scrollProps}) {
  const scrollRef = useScrollToFocusedInput();

  return (
    <KeyboardScreen>
      {header}
      <ScreenScroll
        ref={scrollRef}
        contentContainerStyle={styles.content}
        {...scrollProps}
      />
      {footer && <ActionBar>{footer}</ActionBar>}
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.lg}});
