import {ScrollView} from 'react-native';
import {createStyles} from '../styles';
import Text from './Text';
import Touchable from './Touchable';

export default function TabStrip({tabs, selectedKey, onSelect}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {tabs.map(({key, label}) => {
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
              {label}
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
