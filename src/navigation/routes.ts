import type { GuideTarget } from '@boothline/domain/src/help';
import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Fleet: undefined;
  Calendar: undefined;
  Templates: undefined;
  Map: undefined;
  Help: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  BoothDetail: { boothId: string };
  EditBooth: { boothId: string };
  /** With `boothId`, pairs that booth again. */
  AddBooth: { boothId?: string };
  Counter: { boothId: string };
  Lock: { boothId: string };
  Pin: { boothId: string };
  Messages: { boothId: string };
  EventDetail: { eventId: string };
  AlbumLink: { eventId: string };
  /** Without `boothId`, opens on all booths. */
  Stats: { boothId?: string };
  /** `day` is `yyyy-MM-dd`. */
  AddEvent: { day: string };
  EditEvent: { eventId: string };
  DuplicateEvent: { eventId: string };
  TemplateDetail: { templateId: string };
  TemplateGenerator: undefined;
  TemplateEditor: { templateId: string };
  RenameTemplate: { templateId: string };
  /** The booths of `boothIds` start chosen. */
  SendTemplate: { templateId: string; boothIds?: string[] };
  ShopItem: { shopItemId: string };
  TemplatesSent: { boothId: string };
  Activity: { boothId: string };
  BulkCommand: { boothIds: string[] };
  BulkMessage: { boothIds: string[] };
  BoothGroup: { boothIds: string[] };
  Guide: GuideTarget;
  Alerts: undefined;
  AlertSettings: undefined;
  MutedBooths: undefined;
  Account: undefined;
  CompanyName: undefined;
  Team: undefined;
  Passkeys: undefined;
  DeleteAccount: undefined;
};

export const Stack = createNativeStackNavigator<RootStackParamList>();

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// Types `useNavigation`, in the form that React Navigation prescribes.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
