import {useImperativeHandle, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {STAGES} from '../../utils/stages';
import BoardColumn from './BoardColumn';
import {useColumnLayout} from './useColumnLayout';

// About 0.6 s, which leaves time to drop the card before the board scrolls again.
const TICKS_PER_COLUMN = 19;

export default function BoardColumns({
  columns,
  visibleStage,
  drag,
  onVisibleStageChange,
  ...columnProps
}) {
  const {snapInterval, endPadding} = useColumnLayout();
  const containerRef = useRef(null);
  const scrollRef = useRef(null);
  const scrollOffset = useRef(0);

  function scrollToStage(stage, animated) {
    const x = STAGES.indexOf(stage) * snapInterval;
    scrollRef.current.scrollTo({x, animated});
  }

  useImperativeHandle(drag.columnsRef, () => ({
    scrollToStage,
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

  function handleScroll({nativeEvent}) {
    scrollOffset.current = nativeEvent.contentOffset.x;
    const stage = STAGES[Math.round(scrollOffset.current / snapInterval)];
    if (stage) {
      onVisibleStageChange(stage);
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
        onContentSizeChange={() => scrollToStage(visibleStage, false)}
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
