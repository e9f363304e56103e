import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type InboxShare = {
  /** A UUID in lower case. */
  id: string;
  /** Milliseconds since 1970. */
  receivedAt: number;
  /** The shared words and links; empty for a picture alone. */
  text: string;
  /** A file: URI inside the inbox; empty for text alone. */
  imageUri: string;
};

/** The share inbox, and a private folder whose files outlive the system's caches. */
export interface Spec extends TurboModule {
  /** Oldest first. A share stays until it is removed. */
  listShares(): Promise<InboxShare[]>;
  removeShare(id: string): Promise<void>;
  /** Android only: iOS receives shares while the app is in the background. */
  readonly onShare: CodegenTypes.EventEmitter<string>;

  /** The folder's file: URI, with a closing slash. iOS moves it on updates, so store names and not URIs. */
  folderUri(): string;
  listFiles(): Promise<string[]>;
  /**
   * Copies a local file into the folder, replacing one of that name.
   * A name is letters, digits, dots, dashes and underscores, and does not start with a dot.
   */
  copyFile(uri: string, name: string): Promise<void>;
  /** Rejects on any status but 200 and then leaves no file. An empty `authorization` sends no header. */
  downloadFile(url: string, authorization: string, name: string): Promise<void>;
  /** Resolves for a missing file too, as `removeShare` does for a missing share. */
  removeFile(name: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('OutfitFiles');
