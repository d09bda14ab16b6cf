import {useEffect, useRef, useState} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {createStore} from 'zustand';

const TICK_INTERVAL_MS = 32;
const RETURN_DURATION_MS = 180;
const EDGE_WIDTH = 32;
const MIN_EDGE_TRANSLATION = 16;
const IDLE_STATE = {
  card: null,
  frame: null,
  targetStage: null,
  isOverChips: false,
};

/**
 * @typedef {object} DropZone A horizontally scrolling row of stages.
 * @property {(callback: Function) => void} measureInWindow
 * @property {(x: number) => string | undefined} getStageAt
 * @property {(direction: -1 | 1, tickCount: number) => void} scrollAtEdge Called
 *   on each tick while the pointer stays at an edge.
 */

function createDrag({
  rootRef,
  chipsRef,
  columnsRef,
  onDropRef,
  pointer,
  translation,
}) {
  const store = createStore(() => IDLE_STATE);
  const zoneFrames = new Map();
  let edgeTickCount = 0;
  let tickTimer;
  let returnTimer;

  function locatePoint(point) {
    const [zoneRef, frame] =
      [...zoneFrames].find(
        ([, {y, height}]) => point.y >= y && point.y <= y + height,
      ) ?? [];
    return (
      zoneRef?.current && {
        zone: zoneRef.current,
        x: point.x - frame.x,
        width: frame.width,
      }
    );
  }

  function getEdgeDirection({x, width}) {
    // A card lifted near an edge must not scroll the board before it is dragged.
    const hasMoved =
      Math.hypot(translation.get().x, translation.get().y) >
      MIN_EDGE_TRANSLATION;
    if (hasMoved && x < EDGE_WIDTH) {
      return -1;
    }
    return hasMoved && x > width - EDGE_WIDTH ? 1 : 0;
  }

  function trackPointer() {
    const location = locatePoint(pointer.get());
    const direction = location ? getEdgeDirection(location) : 0;
    edgeTickCount = direction ? edgeTickCount + 1 : 0;
    if (direction) {
      location.zone.scrollAtEdge(direction, edgeTickCount);
    }
    store.setState({
      targetStage: location?.zone.getStageAt(location.x) ?? null,
      isOverChips: location?.zone === chipsRef.current,
    });
  }

  function stopTimers() {
    clearInterval(tickTimer);
    clearTimeout(returnTimer);
  }

  /** `frame` is the card's position in the window, with the pointer's offset in it. */
  function liftCard(card, frame) {
    stopTimers();
    for (const zoneRef of [chipsRef, columnsRef]) {
      zoneRef.current.measureInWindow((x, y, width, height) =>
        zoneFrames.set(zoneRef, {x, y, width, height}),
      );
    }
    store.setState({...IDLE_STATE, card});
    rootRef.current.measureInWindow((x, y) =>
      store.setState({frame: {...frame, x: frame.x - x, y: frame.y - y}}),
    );
    tickTimer = setInterval(trackPointer, TICK_INTERVAL_MS);
  }

  /** `point` is null if the drag was cancelled. */
  async function dropCard(cardId, point) {
    const {card} = store.getState();
    if (card?.id !== cardId) {
      return;
    }
    stopTimers();
    const location = point && locatePoint(point);
    const stage = location?.zone.getStageAt(location.x);
    const isMoved =
      stage && stage !== card.stage && (await onDropRef.current(card, stage));
    if (isMoved) {
      store.setState(IDLE_STATE);
      return;
    }
    store.setState({targetStage: null, isOverChips: false});
    translation.set(withTiming({x: 0, y: 0}, {duration: RETURN_DURATION_MS}));
    returnTimer = setTimeout(
      () => store.setState(IDLE_STATE),
      RETURN_DURATION_MS,
    );
  }

  return {
    rootRef,
    chipsRef,
    columnsRef,
    store,
    pointer,
    translation,
    liftCard,
    dropCard,
    stopTimers,
  };
}

/**
 * Returns the board's drag controller. Its state is in shared values and its own
 * store, so a drag renders only the components that subscribe to them.
 *
 * @param {(card: object, stage: string) => Promise<boolean>} onDrop Resolves to
 *   false to return the card to its position.
 */
export function useCardDrag(onDrop) {
  const references = {
    rootRef: useRef(null),
    chipsRef: useRef(null),
    columnsRef: useRef(null),
    onDropRef: useRef(onDrop),
    pointer: useSharedValue({x: 0, y: 0}),
    translation: useSharedValue({x: 0, y: 0}),
  };
  const [drag] = useState(() => createDrag(references));
  useEffect(() => {
    references.onDropRef.current = onDrop;
  });
  useEffect(() => drag.stopTimers, [drag]);
  return drag;
}
