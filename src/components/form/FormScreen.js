import {StyleSheet} from 'react-native';
import {spacing} from '../../styles';
import ActionBar from '../ActionBar';
import KeyboardScreen from '../KeyboardScreen';
import ScreenScroll from '../ScreenScroll';

export default function FormScreen({header, footer, ...scrollProps}) {
  return (
    <KeyboardScreen>
      {header}
      <ScreenScroll contentContainerStyle={styles.content} {...scrollProps} />
      {footer && <ActionBar>{footer}</ActionBar>}
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.lg}});
