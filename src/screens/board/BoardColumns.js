import {useCallback, useEffect, useImperativeHandle, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {STAGES} from '../../utils/stages';
import BoardColumn from './BoardColumn';
import {useColumnLayout} from './useColumnLayout';

// About 0.6 s, which leaves time to drop the card before the board scrolls again.
const TICKS_PER_COLUMN = 19;

/** Scrolls to `scrollRequest.stage` whenever `scrollRequest` is a new object. */
export default function BoardColumns({
  columns,
  scrollRequest,
  drag,
  onVisibleStageChange,
  ...columnProps
}) {
  const {snapInterval, endPadding} = useColumnLayout();
  const containerRef = useRef(null);
  const scrollRef = useRef(null);
  const scrollOffset = useRef(0);
  const hasLayout = useRef(false);

  const scrollToStage = useCallback(
    (stage, animated) =>
      scrollRef.current.scrollTo({
        x: STAGES.indexOf(stage) * snapInterval,
        animated,
      }),
    [snapInterval],
  );

  useEffect(() => {
    scrollToStage(scrollRequest.stage, true);
  }, [scrollRequest, scrollToStage]);

  useImperativeHandle(drag.columnsRef, () => ({
    measureInWindow: callback => containerRef.current.measureInWindow(callback),
    getStageAt: x =>
      STAGES[
        Math.min(
          Math.floor((scrollOffset.current + x) / snapInterval),
          STAGES.length - 1,
        )
      ],
    scrollAtEdge(direction, tickCount) {
      const nextStage =
        STAGES[Math.round(scrollOffset.current / snapInterval) + direction];
      if (nextStage && tickCount % TICKS_PER_COLUMN === 0) {
        scrollToStage(nextStage, true);
      }
    },
  }));

  // A scroll that is requested before the first layout has no effect.
  function handleContentSizeChange() {
    if (!hasLayout.current) {
      hasLayout.current = true;
      scrollToStage(scrollRequest.stage, false);
    }
  }

  function handleScroll({nativeEvent}) {
    scrollOffset.current = nativeEvent.contentOffset.x;
    const visibleStage =
      STAGES[Math.round(scrollOffset.current / snapInterval)];
    if (visibleStage) {
      onVisibleStageChange(visibleStage);
    }
  }

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        disableIntervalMomentum
        snapToInterval={snapInterval}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={handleContentSizeChange}
        contentContainerStyle={{paddingRight: endPadding}}>
        {columns.map(({stage, total_value}) => (
          <BoardColumn
            key={stage}
            stage={stage}
            totalValue={total_value}
            drag={drag}
            {...columnProps}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
