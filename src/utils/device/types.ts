// One type for each native ability, shared by its phone adapter and its browser twin.
import type { AppleSignIn, Entitlement, Session } from '../../../core/api/account';
import type { Plan } from '../../../core/entitlement';
import type { InboxShare } from './NativeOutfitFiles';

export type Unsubscribe = () => void;

/** Null when the shopper closes Apple's sheet. */
export type SignInWithApple = () => Promise<AppleSignIn | null>;

/** The shopper stopped using Apple's sign-in for this app, or signed out of their Apple Account. */
export type OnAppleRevoked = (listener: () => void) => Unsubscribe;

export interface SessionVault {
  read(): Promise<Session | null>;
  write(session: Session): Promise<void>;
  clear(): Promise<void>;
}

/** The entitlement as the store's receipts give it. */
export type Subscription = Pick<Entitlement, 'status' | 'plan' | 'expiresAt'>;

export interface Period {
  count: number;
  unit: 'day' | 'month' | 'year';
}

export interface StorePlan {
  plan: Plan;
  /** As the store words it, in the store's currency. */
  price: string;
  /** The free period that this store account would get. */
  trial: Period | null;
}

export interface Billing {
  subscription(userId: string): Promise<Subscription>;
  plans(userId: string): Promise<StorePlan[]>;
  purchase(userId: string, plan: Plan): Promise<Subscription | 'cancelled' | 'pending'>;
  restore(userId: string): Promise<Subscription>;
  manage(userId: string): Promise<void>;
  logOut(): Promise<void>;
  /** Renewals, billing problems and purchases that finish later. */
  onChange(listener: (userId: string, subscription: Subscription) => void): Unsubscribe;
}

/** `upload` asks for access to the library first. `picker` is the same picker, which works without. */
export type PhotoSource = 'camera' | 'upload' | 'picker';

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface Photos {
  pick(source: PhotoSource): Promise<{ uri: string } | 'cancelled' | 'denied'>;
  /** An upright JPEG within the upload's limits, in a temporary place. */
  downscale(uri: string): Promise<Photo>;
}

/** Pictures that outlive restarts. Each call that stores one answers with the URI to show it by. */
export interface Files {
  /** URIs by name. */
  list(): Promise<Record<string, string>>;
  copy(uri: string, name: string): Promise<string>;
  download(url: string, name: string, token?: string): Promise<string>;
  remove(name: string): Promise<void>;
  /** A JPEG in the form that this platform's FormData takes. */
  formPart(uri: string): Promise<Blob>;
}

export interface ShareInbox {
  /** Oldest first. A share stays until it is removed. */
  list(): Promise<InboxShare[]>;
  remove(id: string): Promise<void>;
  onShare(listener: () => void): Unsubscribe;
}

export type OpenSettings = () => Promise<void>;

/** The region in the phone's settings. Null for one that is no country, such as Latin America. */
export type PhoneCountry = () => string | null;
