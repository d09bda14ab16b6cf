import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {IconButton} from '../../components';
import {useBottomInset} from '../../hooks/useBottomInset';
import {spacing} from '../../styles';

const MAX_SCALE = 6;
const ZOOM_STEP = 1.5;

/** Scales and moves `transform`, and keeps the image covering the viewport. */
function updateTransform(
  transform,
  {scaleChange = 1, changeX = 0, changeY = 0},
  {width, height},
) {
  'worklet';
  const scale = clamp(transform.scale * scaleChange, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const maxX = ((scale - 1) * width) / 2;
  const maxY = ((scale - 1) * height) / 2;
  return {
    scale,
    x: clamp(transform.x * ratio + changeX, -maxX, maxX),
    y: clamp(transform.y * ratio + changeY, -maxY, maxY),
  };
}

export default function ZoomableImage({uri, label, onError}) {
  const {t} = useTranslation('vault');
  const bottom = useBottomInset() + spacing.lg;
  const [viewport, setViewport] = useState({width: 0, height: 0});
  const transform = useSharedValue({scale: 1, x: 0, y: 0});
  const animatedStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.value;
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  const applyChange = change => {
    'worklet';
    transform.value = updateTransform(transform.value, change, viewport);
  };
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(applyChange),
    Gesture.Pan().onChange(applyChange),
  );

  return (
    <View
      onLayout={event => setViewport(event.nativeEvent.layout)}
      style={styles.viewport}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, animatedStyle]}>
            <Image
              accessible
              role="img"
              aria-label={label}
              source={{uri}}
              resizeMode="contain"
              resizeMethod="scale"
              onError={onError}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.controls, {bottom}]}>
        <IconButton
          icon="remove"
          variant="filled"
          label={t('viewer.zoomOut')}
          onPress={() => applyChange({scaleChange: 1 / ZOOM_STEP})}
        />
        <IconButton
          icon="add"
          variant="filled"
          label={t('viewer.zoomIn')}
          onPress={() => applyChange({scaleChange: ZOOM_STEP})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
  controls: {
    position: 'absolute',
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
