import {memo, useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {useStore} from 'zustand';
import OpportunityCard from '../OpportunityCard';

const LONG_PRESS_MS = 300;

function createDragGesture(card, {pointer, translation, liftCard, dropCard}) {
  const handleLift = frame => liftCard(card, frame);
  const handleDrop = point => dropCard(card.id, point);
  return Gesture.Pan()
    .withTestId(`drag-${card.id}`)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({absoluteX, absoluteY, x, y}) => {
      pointer.set({x: absoluteX, y: absoluteY});
      translation.set({x: 0, y: 0});
      scheduleOnRN(handleLift, {
        x: absoluteX - x,
        y: absoluteY - y,
        pointerOffsetY: y,
      });
    })
    .onUpdate(({absoluteX, absoluteY}) => {
      // The event's own translation shifts when the board scrolls under the pointer.
      translation.set({
        x: translation.get().x + absoluteX - pointer.get().x,
        y: translation.get().y + absoluteY - pointer.get().y,
      });
      pointer.set({x: absoluteX, y: absoluteY});
    })
    .onEnd(({absoluteX, absoluteY}, isCompleted) => {
      scheduleOnRN(
        handleDrop,
        isCompleted ? {x: absoluteX, y: absoluteY} : null,
      );
    });
}

function DraggableCard({card, drag, onOpen, onMove}) {
  const isLifted = useStore(drag.store, state => state.card?.id === card.id);
  const gesture = useMemo(() => createDragGesture(card, drag), [card, drag]);

  // A refetch can remove the card in the middle of its drag.
  useEffect(() => () => drag.dropCard(card.id, null), [card.id, drag]);

  function handlePress() {
    if (!drag.store.getState().card) {
      onOpen(card);
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={isLifted && styles.lifted}>
        <OpportunityCard card={card} onOpen={handlePress} onMove={onMove} />
      </View>
    </GestureDetector>
  );
}

export default memo(DraggableCard);

const styles = StyleSheet.create({lifted: {opacity: 0.35}});
