import AsyncStorage from '@react-native-async-storage/async-storage';
import range from 'lodash/range';

/** Raise this with any change to a stored shape, and have `readValue` convert the older one. */
const VERSION = 1;

/** Android cannot read back a value over 2 MB. A UTF-16 unit takes at most three bytes there. */
const PART_LENGTH = 600_000;

const KEY = /^outfit\/([^/]+)\/([^#]+)/;
const keyOf = (userId: string, name: string, part = 0): string => `outfit/${userId}/${name}#${part}`;

const isHighSurrogate = (unit: number): boolean => unit >= 0xd800 && unit <= 0xdbff;

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half of an emoji would not survive the trip to UTF-8.
    const end = start + PART_LENGTH - (isHighSurrogate(text.charCodeAt(start + PART_LENGTH - 1)) ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** Stores JSON in as many parts as it needs. The first starts with `<version>,<number of parts>,`. */
export async function writeValue(userId: string, name: string, value: unknown): Promise<void> {
  const parts = split(JSON.stringify(value));
  parts[0] = `${VERSION},${parts.length},${parts[0]}`;
  await AsyncStorage.multiSet(parts.map((part, index) => [keyOf(userId, name, index), part]));
}

/** Undefined for a value that is missing, damaged or of another version. */
export async function readValue<T>(userId: string, name: string): Promise<T | undefined> {
  try {
    const first = (await AsyncStorage.getItem(keyOf(userId, name))) ?? '';
    const [header = '', version, count] = /^(\d+),(\d+),/.exec(first) ?? [];
    if (Number(version) !== VERSION) return undefined;
    const rest = await Promise.all(
      range(1, Number(count)).map((part) => AsyncStorage.getItem(keyOf(userId, name, part))),
    );
    return JSON.parse(first.slice(header.length) + rest.join(''));
  } catch {
    return undefined;
  }
}

export async function removeValues(unwanted: (userId: string, name: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => {
    const [, userId, name] = KEY.exec(key) ?? [];
    return userId && name && unwanted(userId, name);
  });
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
