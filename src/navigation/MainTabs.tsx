import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {DiscoverScreen} from '../features/discover/DiscoverScreen';
import {useIsDesktop} from '../theme/useIsDesktop';
import * as lazy from './lazyScreens';
import type {TabParamList} from './routes';
import {renderInErrorBoundary} from './ScreenErrorBoundary';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderNothing = () => null;

export function MainTabs() {
  const {t} = useTranslation('navigation');
  const isDesktop = useIsDesktop();

  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={isDesktop ? renderNothing : renderTabBar}
      screenLayout={renderInErrorBoundary}
      screenOptions={({route}) => ({headerShown: false, title: t(`screen.${route.name}`)})}
    >
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Search" component={lazy.SearchScreen} />
      <Tabs.Screen name="MyEvents" component={lazy.MyEventsScreen} />
      <Tabs.Screen name="Notifications" component={lazy.NotificationsScreen} />
      <Tabs.Screen name="Profile" component={lazy.ProfileScreen} />
    </Tabs.Navigator>
  );
}
