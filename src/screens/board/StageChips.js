import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Chip, ChipRow} from '../../components';
import {createStyles, spacing} from '../../styles';
import {formatCount} from '../../utils/numbers';
import {STAGES} from '../../utils/stages';
import DropHighlight from './drag/DropHighlight';

const EDGE_SCROLL_STEP = 9;

/** Returns the offset of the chip's right edge in the row's content. */
function getChipEnd(chipWidths, stage) {
  return STAGES.slice(0, STAGES.indexOf(stage) + 1).reduce(
    (offset, chipStage) => offset + spacing.sm + (chipWidths[chipStage] ?? 0),
    spacing.lg - spacing.sm,
  );
}

export default function StageChips({columns, visibleStage, drag, onSelect}) {
  const {t} = useTranslation('board');
  const styles = useStyles();
  const {width: windowWidth} = useWindowDimensions();
  const [chipWidths, setChipWidths] = useState({});
  const containerRef = useRef(null);
  const scrollRef = useRef(null);
  const scrollOffset = useRef(0);
  const visibleChipCenter =
    getChipEnd(chipWidths, visibleStage) - (chipWidths[visibleStage] ?? 0) / 2;

  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(0, visibleChipCenter - windowWidth / 2),
    });
  }, [visibleChipCenter, windowWidth]);

  useImperativeHandle(drag.chipsRef, () => ({
    measureInWindow: callback => containerRef.current.measureInWindow(callback),
    getStageAt: x =>
      STAGES.find(
        stage =>
          scrollOffset.current + x <=
          getChipEnd(chipWidths, stage) + spacing.xs,
      ),
    scrollAtEdge: direction =>
      scrollRef.current.scrollTo({
        x: Math.max(0, scrollOffset.current + direction * EDGE_SCROLL_STEP),
        animated: false,
      }),
  }));

  function getLabel(stage) {
    const column = columns?.find(candidate => candidate.stage === stage);
    const name = t(`stages.${stage}`);
    return column ? `${name} ${formatCount(column.count)}` : name;
  }

  function storeChipWidth(stage, {width}) {
    setChipWidths(widths => ({...widths, [stage]: width}));
  }

  function storeScrollOffset({nativeEvent}) {
    scrollOffset.current = nativeEvent.contentOffset.x;
  }

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <ChipRow
        ref={scrollRef}
        role="tablist"
        scrollEventThrottle={16}
        onScroll={storeScrollOffset}>
        {STAGES.map(stage => (
          <View
            key={stage}
            onLayout={({nativeEvent}) =>
              storeChipWidth(stage, nativeEvent.layout)
            }>
            <Chip
              isOnHeader
              role="tab"
              label={getLabel(stage)}
              isSelected={stage === visibleStage}
              onPress={() => onSelect(stage)}
            />
            <DropHighlight drag={drag} stage={stage} style={styles.highlight} />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles(({colors, radius}) => ({
  // The drop zone is larger than the row, and leaves the layout unchanged.
  container: {
    margin: -spacing.lg,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  highlight: {
    marginVertical: 3,
    marginHorizontal: -3,
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: colors.accent,
  },
}));
