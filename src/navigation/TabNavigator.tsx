import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/ui';
import { DevicesScreen } from '../screens/DevicesScreen';
import { EvidenceScreen } from '../screens/EvidenceScreen';
import { RidesScreen } from '../screens/RidesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { colors, fonts, sizes, typeScale } from '../theme';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Rides: { focused: 'bicycle', unfocused: 'bicycle-outline' },
  Evidence: { focused: 'shield-checkmark', unfocused: 'shield-checkmark-outline' },
  Share: { focused: 'people', unfocused: 'people-outline' },
  Devices: { focused: 'videocam', unfocused: 'videocam-outline' },
  Settings: { focused: 'settings', unfocused: 'settings-outline' },
};

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        // Five labels fit only at this size. iOS enlarges a label on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: sizes.tabBar + bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={ICONS[route.name][focused ? 'focused' : 'unfocused']}
            color={focused ? 'primary' : 'textMuted'}
            size={sizes.iconLarge}
          />
        ),
      })}
    >
      <Tab.Screen name="Rides" component={RidesScreen} />
      <Tab.Screen name="Evidence" component={EvidenceScreen} />
      <Tab.Screen name="Share" component={ShareScreen} />
      <Tab.Screen name="Devices" component={DevicesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ label: { ...typeScale.caption, fontFamily: fonts.regular } });
