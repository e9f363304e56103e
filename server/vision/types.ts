import type { Target } from '../../core/api/pointing.ts';
import type { Box, Point } from '../../core/api/scans.ts';
import type { Aspect, Cut } from '../../core/cut.ts';
import type { Kind } from '../../core/kinds.ts';
import type { Category, Department } from '../../core/taxonomy.ts';

/** An upright sRGB JPEG with no metadata and a long edge of at most 1600 px. */
export interface Photo {
  jpeg: Buffer;
  width: number;
  height: number;
}

export type Speaker = 'claude' | 'shopper';

/** One garment or accessory, as a detector reports it. */
export interface Detection {
  category: Category;
  kind: Kind | null;
  colour: string;
  /** What is sure of it. */
  cut?: Cut;
  description: string;
  box: Box;
  /** A point well inside what shows of the piece itself, where its number can lie. */
  anchor?: Point;
  /**
   * Who said so, where it is not our own reading. Claude's word is evidence, and a shopper's is obeyed.
   * An aspect of the cut that has a speaker and no value is one that they could not tell.
   */
  statedBy?: Partial<Record<'kind' | 'colour' | 'box' | Aspect, Speaker>>;
}

/** What to search one category with. An item that may belong to two categories has two. */
export interface QueryVector {
  category: Category;
  vector: Float32Array;
}

/** One photo under analysis. Each model pass is made once and shared by the calls below. */
export interface PhotoView {
  photo: Photo;
  signal: AbortSignal;
  /** Resolves once further passes would hold up no other scan. Under a backlog it rejects when the view's signal aborts. */
  untilSpare(): Promise<void>;
  /** The local detector: the most prominent person's outfit, or the pieces that nobody wears. */
  detect(): Promise<Detection[]>;
  /** The photo is known to show one item of this category. */
  detectAs(category: Category): Promise<Detection>;
  /** Everyone who is large enough to shop, starting with the one whom `detect` reads. A collage has nobody. */
  people(): Promise<Box[]>;
  /** The outfit of the person whose box is most like this one. */
  detectPerson(box: Box): Promise<Detection[]>;
  /** On anyone, or in a collage. Null if nothing worn is there. */
  detectAt(target: Target): Promise<Detection | null>;
  /** For a box that the local detector did not draw. */
  anchorOf(detection: Detection): Promise<Point>;
  /** What is sure of the cut, from the picture and from whoever stated it. It shares its pass with `queryVectors`. */
  cutOf(detection: Detection): Promise<Cut>;
  /** Takes a detection from any detector. The first query vector is in the detection's own category. */
  queryVectors(detection: Detection): Promise<QueryVector[]>;
}

/** A slow detector may give a first guess at the items while it works, but never after it has answered. */
export type Detector = (view: PhotoView, onGuess?: (detections: Detection[]) => void) => Promise<Detection[]>;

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
  /** What the product's own words say. */
  statedCut?: Cut;
  /** Its picture is one of the demo's drawings. */
  isDrawing?: boolean;
}

export interface EmbeddedProduct {
  /** Of unit length. */
  vector: Float32Array;
  /** What is sure, from its words and its picture. */
  cut: Cut;
  /** What its picture alone says: `all` in any doubt. */
  department: Department;
}

export interface Vision {
  recipe: Recipe;
  /** How many model passes run at once. */
  lanes: number;
  /** Starts the passes that need no detection, so that they overlap a remote detector's wait. */
  open(photo: Photo, signal: AbortSignal): PhotoView;
  /** Its passes wait while those of an open photo are queued. */
  embedProduct(photo: Photo, facts: ProductFacts): Promise<EmbeddedProduct>;
  close(): Promise<void>;
}

export interface VisionOptions {
  /** Where the model files are kept, or are downloaded to. */
  modelsDir: string;
  /** The model hub's address. */
  hubUrl: string;
  /** How many cores the models may use. */
  threads: number;
  /** Start sooner, at the cost of doing less side by side. */
  fewPhotos?: boolean;
  onProgress: (message: string) => void;
}
