import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../components';
import {createStyles} from '../styles';

const TAB_ICONS = {
  Feed: 'sparkles',
  Search: 'search',
  Board: 'albums',
  Vault: 'shield-checkmark',
  More: 'grid',
};

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export default function TabBar({state, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useStyles();

  function selectTab(route) {
    navigation.emit({type: 'tabPress', target: route.key});
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const icon = TAB_ICONS[route.name];
        const label = t(`tabs.${route.name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}>
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={24}
              color={color}
            />
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
