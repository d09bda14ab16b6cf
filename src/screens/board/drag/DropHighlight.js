import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

/** Outlines its parent while the lifted card would move to `stage`. */
export default function DropHighlight({drag, stage, style}) {
  const isTarget = useStore(
    drag.store,
    ({card, targetStage}) => targetStage === stage && card?.stage !== stage,
  );
  return isTarget ? (
    <View style={[StyleSheet.absoluteFill, styles.outline, style]} />
  ) : null;
}

const styles = StyleSheet.create({
  outline: {borderWidth: 2, pointerEvents: 'none'},
});
