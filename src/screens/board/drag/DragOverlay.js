import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {Text} from '../../../components';
import {createStyles} from '../../../styles';
import OpportunityCard from '../OpportunityCard';

const CHIP_CLEARANCE = 52;
const TRANSITION = {duration: 140};

function LiftedCard({drag, width}) {
  const {t} = useTranslation('board');
  const styles = useStyles();
  const {card, frame, targetStage, isOverChips} = useStore(drag.store);
  const {translation} = drag;
  // Over the chips the card is drawn below the pointer, so that they stay visible.
  const offsetY = isOverChips ? frame.pointerOffsetY + CHIP_CLEARANCE : 0;

  const pointerStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: translation.get().x},
      {translateY: translation.get().y},
    ],
  }));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: withTiming(offsetY, TRANSITION)},
      {rotate: '2deg'},
    ],
  }));

  return (
    <Animated.View
      testID="lifted-card"
      style={[{left: frame.x, top: frame.y, width}, pointerStyle]}>
      <Animated.View style={offsetStyle}>
        <OpportunityCard card={card} style={styles.card} />
        {targetStage && targetStage !== card.stage && (
          <View style={styles.target}>
            <Text variant="captionStrong" color="onAccent">
              {t('move.toStage', {stage: t(`stages.${targetStage}`)})}
            </Text>
          </View>
        )}
      </Animated.View>
    </Animated.View>
  );
}

/** Draws the lifted card above the header and the columns. */
export default function DragOverlay({drag, cardWidth}) {
  const styles = useStyles();
  const isDragging = useStore(drag.store, state =>
    Boolean(state.card && state.frame),
  );
  return isDragging ? (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <LiftedCard drag={drag} width={cardWidth} />
    </View>
  ) : null;
}

const useStyles = createStyles(({colors, radius, shadows, spacing}) => ({
  overlay: {overflow: 'hidden', pointerEvents: 'none'},
  card: {...shadows.floating, borderColor: colors.primary},
  target: {
    position: 'absolute',
    top: -spacing.md,
    alignSelf: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
