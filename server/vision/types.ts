import type { Box } from '../../core/api/scans.ts';
import type { Kind } from '../../core/kinds.ts';
import type { Category } from '../../core/taxonomy.ts';

/** An upright sRGB JPEG with no metadata and a long edge of at most 1600 px. */
export interface Photo {
  jpeg: Buffer;
  width: number;
  height: number;
}

export type Speaker = 'claude' | 'shopper';

/** One garment or accessory, as a detector reports it. */
export interface Sighting {
  category: Category;
  kind: Kind | null;
  colour: string;
  description: string;
  box: Box;
  /** Who said so, where it is not our own reading. Claude's word is evidence, and a shopper's is obeyed. */
  statedBy?: Partial<Record<'kind' | 'colour' | 'box', Speaker>>;
}

/** What to search one category with. An item that may belong to two categories has two. */
export interface Probe {
  category: Category;
  vector: Float32Array;
}

/** One photo under analysis. Each model pass is made once and shared by the calls below. */
export interface PhotoView {
  photo: Photo;
  signal: AbortSignal;
  /** The local detector. */
  detect(): Promise<Sighting[]>;
  /** The photo is known to show one item of this category. */
  detectAs(category: Category): Promise<Sighting>;
  /** Takes a sighting from any detector. The first probe is in the sighting's own category. */
  probes(sighting: Sighting): Promise<Probe[]>;
}

/** A slow detector may give a first guess at the items while it works, but never after it has answered. */
export type Detector = (view: PhotoView, onGuess?: (sightings: Sighting[]) => void) => Promise<Sighting[]>;

/** Turns one category's inner products into similarities from 0 to 1. */
export interface Calibration {
  /** Pairs of inner product and similarity, both rising; values between them lie on straight lines. */
  curve: [number, number][];
  /** A product with a lower inner product is not shown. */
  floor: number;
}

/** How vectors are made and read. It is plain JSON, so a release can search the vectors of the one before. */
export interface Recipe {
  /** Changes whenever the models, the crop, the colour or anything fitted changes. */
  version: string;
  dimensions: number;
  calibration: Record<Category, Calibration>;
}

export interface ProductFacts {
  category: Category;
  /** What the feed says, where it is that precise. */
  kind: Kind | null;
}

export interface Vision {
  recipe: Recipe;
  /** How many model passes run at once. */
  lanes: number;
  /** Starts the passes that need no sighting, so that they overlap a remote detector's wait. */
  open(photo: Photo, signal: AbortSignal): PhotoView;
  /** Returns a unit vector. Its passes wait while those of an open photo are queued. */
  embedProduct(photo: Photo, facts: ProductFacts): Promise<Float32Array>;
  close(): Promise<void>;
}

export interface VisionOptions {
  /** Where the model files are kept, or are downloaded to. */
  modelsDir: string;
  /** The model hub's address. */
  hubUrl: string;
  /** How many cores the models may use. */
  threads: number;
  onProgress: (message: string) => void;
}
