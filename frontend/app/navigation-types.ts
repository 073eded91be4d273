import type { LatLon } from '@ferngate/domain/schemas/common';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Search: undefined;
  Map: undefined;
  Favourites: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlaceSearch: undefined;
  AreaDetail: { areaId: string };
  AreaEditor: { areaId?: string; start?: LatLon } | undefined;
  EntranceEditor: { areaId: string; entranceId?: string };
  SignIn: { token?: string } | undefined;
  AccountName: undefined;
  AccountPassword: undefined;
  MyAreas: undefined;
  MyComments: undefined;
  DeleteAccount: undefined;
  BlockedMembers: undefined;
  Trips: undefined;
  UnsentChanges: undefined;
  ModerationQueue: undefined;
  ModerationHidden: undefined;
  ModerationLog: undefined;
  MergeAreas: { areaId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
