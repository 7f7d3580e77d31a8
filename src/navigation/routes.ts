import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { HotspotPeriod } from '../domain/hotspots';
import type { Position } from '../domain/types';
import type { ManualChapterId } from '../i18n/manual/chapterIds';

export type TabParamList = {
  Rides: undefined;
  Evidence: undefined;
  Share: undefined;
  Devices: undefined;
  Settings: undefined;
};

/** What a hazard report starts with when it is opened from an event or a hotspot. */
export interface HazardReportPrefill {
  position: Position | null;
  closeCount: number;
  fallCount: number;
  minGapCm: number | null;
}

export type StackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Pairing: undefined;
  DeviceDetail: { deviceId: string };
  /** `clipId` limits the sync to one clip; the screen then goes back instead of to Rides. */
  Sync: { deviceId: string; clipId?: string };
  RideDetail: { rideId: string };
  RideMap: { rideId: string };
  EventDetail: { eventId: string };
  EvidenceDetail: { packageId: string };
  ReportDetails: { packageId: string };
  ReportPreview: { packageId: string };
  Hotspots: undefined;
  HotspotDetail: { hotspotId: string; period: HotspotPeriod };
  /** Opens the file picker. */
  FileImport: undefined;
  Survey: { surveyId: string };
  HazardReport: { prefill?: HazardReportPrefill } | undefined;
  Manual: undefined;
  ManualChapter: { chapterId: ManualChapterId };
  PrivacyNotice: undefined;
  Licenses: undefined;
  Storage: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
