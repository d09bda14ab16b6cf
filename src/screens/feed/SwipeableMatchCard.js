import {memo, useLayoutEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon, Text} from '../../components';
import {radius, spacing, useTheme} from '../../styles';
import {listMatchActions} from './matchActions';
import MatchCard from './MatchCard';

const SWIPE_THRESHOLD = 110;

function ActionPanel({action, style}) {
  const {t} = useTranslation('feed');
  const backgroundColor = useTheme().tones[action.tone].background;
  return (
    <View aria-hidden style={[styles.panel, {backgroundColor}, style]}>
      <View style={styles.label}>
        <Icon name={action.icon} size={24} color={action.tone} />
        <Text variant="captionStrong" color={action.tone} align="center">
          {t(`actions.${action.name}`)}
        </Text>
      </View>
    </View>
  );
}

function SwipeableMatchCard({match, onAction, ...cardProps}) {
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const [rightwardAction, leftwardAction] = listMatchActions(match);

  // The list reuses the row of a swiped match for another match.
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    setIsSwiping(false);
  }, [match.id]);

  async function handleSwipe(direction) {
    await onAction(
      match,
      direction === 'right' ? rightwardAction : leftwardAction,
    );
    // The row is still here if the action failed.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      renderLeftActions={() => <ActionPanel action={rightwardAction} />}
      renderRightActions={() => (
        <ActionPanel action={leftwardAction} style={styles.rightPanel} />
      )}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={handleSwipe}
      onSwipeableClose={() => setIsSwiping(false)}
      containerStyle={styles.container}>
      <MatchCard {...cardProps} match={match} disabled={isSwiping} />
    </Swipeable>
  );
}

export default memo(SwipeableMatchCard);

const styles = StyleSheet.create({
  container: {overflow: 'visible'},
  panel: {flex: 1, justifyContent: 'center', borderRadius: radius.card},
  rightPanel: {alignItems: 'flex-end'},
  label: {
    width: SWIPE_THRESHOLD,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
});
