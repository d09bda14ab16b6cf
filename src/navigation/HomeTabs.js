import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import BoardScreen from '../screens/board/BoardScreen';
import FeedScreen from '../screens/feed/FeedScreen';
import MoreScreen from '../screens/more/MoreScreen';
import SearchScreen from '../screens/search/SearchScreen';
import VaultScreen from '../screens/vault/VaultScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

export default function HomeTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Board" component={BoardScreen} />
      <Tab.Screen name="Vault" component={VaultScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
