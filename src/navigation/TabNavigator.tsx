import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { useColors } from '../hooks/useColors';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SchedulesScreen } from '../screens/schedules/SchedulesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StylesScreen } from '../screens/styles/StylesScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 56;

function createTabOptions(label: string, icon: IconName) {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ color }: { color: string }) => <Icon name={icon} size={25} color={color} />,
    tabBarLabel: ({ focused }: { focused: boolean }) => (
      <AppText
        variant="micro"
        color={focused ? 'accentText' : 'secondaryText'}
        isStrong
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.chevron,
        tabBarStyle: {
          position: 'absolute',
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.bar,
          borderTopColor: colors.separator,
          elevation: 0,
        },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('home.tab'), 'home')}
      />
      <Tab.Screen
        name="Styles"
        component={StylesScreen}
        options={createTabOptions(t('styles.title'), 'color-palette')}
      />
      <Tab.Screen
        name="Schedules"
        component={SchedulesScreen}
        options={createTabOptions(t('schedules.title'), 'time')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), 'settings')}
      />
    </Tab.Navigator>
  );
}
