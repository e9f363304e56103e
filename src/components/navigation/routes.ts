import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { Product, Share } from '../../utils/store/types';

export type TabRoutes = { Home: undefined; Saved: undefined; Profile: undefined };

export type StackRoutes = {
  Welcome: undefined;
  Onboarding: undefined;
  Paywall: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PasteLink: undefined;
  ShareIntake: { share: Share };
  Analysing: { scanId: string };
  /** `open` is a new object each time that its item is to be shown. */
  ScanResult: { scanId: string; open?: { itemId: string } };
  /** With `reboxId`, the next box that is dragged is that item's. */
  Photo: { scanId: string; reboxId?: string };
  YourLook: { scanId: string };
  /** Without a product it shows a web search. */
  Browser: { productId?: string; url: string; retailer: string; available: boolean };
  Similar: { product: Product };
  Collection: { collectionId: string };
};

export type PageProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

/** The navigators are handed their pages, because components do not import pages. */
export type Pages = Record<keyof TabRoutes, ComponentType> & {
  [Name in Exclude<keyof StackRoutes, 'Tabs'>]: ComponentType<PageProps<Name>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
