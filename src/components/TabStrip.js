import {useCallback, useEffect, useRef} from 'react';
import {ScrollView} from 'react-native';
import {createStyles} from '../styles';
import {formatCount} from '../utils/numbers';
import Text from './Text';
import Touchable from './Touchable';

export default function TabStrip({tabs, selectedKey, onSelect}) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const isInSecondHalf =
    tabs.findIndex(({key}) => key === selectedKey) > tabs.length / 2;
  // A strip wider than the screen shows the end that has the selected tab.
  const revealSelectedTab = useCallback(() => {
    if (isInSecondHalf) {
      scrollRef.current?.scrollToEnd();
    } else {
      scrollRef.current?.scrollTo({x: 0});
    }
  }, [isInSecondHalf]);
  useEffect(revealSelectedTab, [revealSelectedTab]);

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={revealSelectedTab}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {tabs.map(({key, label, count}) => {
        const isSelected = key === selectedKey;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(key)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <Text
              variant="bodyStrong"
              color={isSelected ? 'primary' : 'textSecondary'}>
              {count ? `${label} ${formatCount(count)}` : label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors, spacing, touchTarget}) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: {borderBottomColor: colors.primary},
}));
