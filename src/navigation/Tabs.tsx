import {
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/TabBar';
import { HomeScreen } from '../screens/home/HomeScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { TipsScreen } from '../screens/tips/TipsScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function buildTabOptions(
  title: string,
  Glyph: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} />,
  };
}

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions(t('home.title'), House)}
      />
      <Tab.Screen
        name="Statistics"
        component={StatisticsScreen}
        options={buildTabOptions(t('statistics.title'), ChartLine)}
      />
      <Tab.Screen
        name="Tips"
        component={TipsScreen}
        options={buildTabOptions(t('tips.title'), Lightbulb)}
      />
    </Tab.Navigator>
  );
}
