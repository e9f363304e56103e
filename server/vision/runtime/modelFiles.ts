/** A file of a model on the hub, pinned by revision and by hash. */
export interface ModelFile {
  /** Its name in the models folder. */
  name: string;
  /** Its path on the hub. */
  path: string;
  /** The spans of bytes to keep, each from its start up to, but without, its end. */
  spans: [number, number][];
  /** Of the kept bytes, joined. */
  sha256: string;
}

export const SIGLIP_REVISION =
  'google/siglip-base-patch16-224/resolve/7fd15f0689c79d79e38b1c2e2e2370a7bf2761ed';

export const DINOV2_WEIGHTS: ModelFile = {
  name: 'dinov2-small.safetensors',
  path: 'facebook/dinov2-small/resolve/ed25f3a31f01632728cabb09d1542f84ab7b0056/model.safetensors',
  spans: [[0, 88_249_960]],
  sha256: 'ae1e99fcefd534ed978cdeb8326f08030c96e28b7a81ffcbc98a857c84d14be1',
};

/** The header and the image tower. The text tower between them is needed only for fitting. */
export const SIGLIP_IMAGE_WEIGHTS: ModelFile = {
  name: 'siglip-base-image.safetensors',
  path: `${SIGLIP_REVISION}/model.safetensors`,
  spans: [
    [0, 48_440],
    [441_135_424, 812_672_320],
  ],
  sha256: '7a3f735ec6fbcd13e8692385668ca17ef1c64852245c14b629e357adb95e598a',
};
