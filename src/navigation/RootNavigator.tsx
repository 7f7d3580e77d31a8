import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SheetHost } from '../components/ui';
import { useSettings } from '../hooks/useSettings';
import { DeviceDetailScreen } from '../screens/DeviceDetailScreen';
import { EventDetailScreen } from '../screens/EventDetailScreen';
import { EvidenceDetailScreen } from '../screens/EvidenceDetailScreen';
import { FileImportScreen } from '../screens/FileImportScreen';
import { HazardReportScreen } from '../screens/HazardReportScreen';
import { HotspotDetailScreen } from '../screens/HotspotDetailScreen';
import { HotspotsScreen } from '../screens/HotspotsScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { ManualScreen } from '../screens/ManualScreen';
import { ManualChapterScreen } from '../screens/ManualChapterScreen';
import { PairingScreen } from '../screens/PairingScreen';
import { PrivacyNoticeScreen } from '../screens/PrivacyNoticeScreen';
import { ReportDetailsScreen } from '../screens/ReportDetailsScreen';
import { ReportPreviewScreen } from '../screens/ReportPreviewScreen';
import { RideDetailScreen } from '../screens/RideDetailScreen';
import { RideMapScreen } from '../screens/RideMapScreen';
import { StorageScreen } from '../screens/StorageScreen';
import { SurveyScreen } from '../screens/SurveyScreen';
import { SyncScreen } from '../screens/SyncScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { colors } from '../theme';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
};

export function RootNavigator(): ReactElement {
  const { hasCompletedWelcome } = useSettings();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <SheetHost>
        <Stack.Navigator
          initialRouteName={hasCompletedWelcome ? 'Tabs' : 'Welcome'}
          // iOS 26 swipes back from anywhere by default, which would compete with maps and sliders.
          screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Pairing" component={PairingScreen} />
          <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
          <Stack.Screen name="RideDetail" component={RideDetailScreen} />
          <Stack.Screen name="RideMap" component={RideMapScreen} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="EvidenceDetail" component={EvidenceDetailScreen} />
          <Stack.Screen name="ReportDetails" component={ReportDetailsScreen} />
          <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
          <Stack.Screen name="Hotspots" component={HotspotsScreen} />
          <Stack.Screen name="HotspotDetail" component={HotspotDetailScreen} />
          <Stack.Screen name="FileImport" component={FileImportScreen} />
          <Stack.Screen name="Survey" component={SurveyScreen} />
          <Stack.Screen name="HazardReport" component={HazardReportScreen} />
          <Stack.Screen name="Manual" component={ManualScreen} />
          <Stack.Screen name="ManualChapter" component={ManualChapterScreen} />
          <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="Storage" component={StorageScreen} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
