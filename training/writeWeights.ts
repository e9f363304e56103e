import { writeFile } from 'node:fs/promises';

/** Writes vectors as a safetensors file of 16-bit floats. */
export async function writeWeights(path: string, vectors: Record<string, Float32Array>): Promise<void> {
  const header: Record<string, object> = {};
  const parts: Uint8Array[] = [];
  let offset = 0;
  for (const [name, vector] of Object.entries(vectors)) {
    const bytes = new Uint8Array(new Float16Array(vector).buffer);
    header[name] = { dtype: 'F16', shape: [vector.length], data_offsets: [offset, offset + bytes.length] };
    parts.push(bytes);
    offset += bytes.length;
  }
  const json = Buffer.from(JSON.stringify(header));
  const length = Buffer.alloc(8);
  length.writeBigUInt64LE(BigInt(json.length));
  await writeFile(path, [length, json, ...parts]);
}
