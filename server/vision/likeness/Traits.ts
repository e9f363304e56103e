import type { CutInView } from '../detection/cutInView.ts';
import type { Lab } from './lab.ts';

/** A shop's picture is framed on its garment. A garment in an outfit is cropped out of its photo. */
export type Framing = 'whole' | 'crop';

/** What the models and the pixels say of one garment, before anything fitted is applied. */
export interface Traits {
  /** SigLIP's, with its attention drawn to the garment, at unit length. */
  embedding: Float32Array;
  framing: Framing;
  /** Of its pixels, against the photo's white. */
  colours: Lab[];
  inView?: CutInView;
}
