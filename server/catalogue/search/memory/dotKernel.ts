import { $, f32, func, i32, i32x4, local, memory, Module, v128 } from 'wasmati';

/** The numbers that one instruction multiplies. A width must be a multiple of it. */
export const LANES = 8;

export interface DotKernel {
  /** It starts with the probe, in 16-bit levels. */
  memory: { buffer: ArrayBuffer; grow(pages: number): number };
  /** The probe's inner product with the row at an address: 8-bit levels, then a float that scales the sum. */
  dot(address: number): number;
}

/** JavaScript has no vector instructions, and takes twenty times as long over this as WebAssembly does. */
export async function dotKernel(width: number): Promise<DotKernel> {
  const dot = func({ in: [i32], locals: [v128], out: [f32] }, ([row], [sums]) => {
    for (let at = 0; at < width; at += LANES) {
      v128.load8x8_s({ offset: at }, row);
      v128.load({ offset: 2 * at }, 0);
      i32x4.dot_i16x8_s();
      if (at > 0) i32x4.add();
    }
    local.set(sums, $);
    for (let lane = 0; lane < 4; lane++) {
      local.get(sums);
      i32x4.extract_lane(lane);
      if (lane > 0) i32.add();
    }
    f32.convert_i32_s();
    f32.load({ offset: width }, row);
    f32.mul();
  });
  const { instance } = await Module({ exports: { dot, memory: memory({ min: 1 }) } }).instantiate();
  return instance.exports;
}
