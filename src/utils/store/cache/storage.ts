import AsyncStorage from '@react-native-async-storage/async-storage';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import range from 'lodash/range';
import { FailureError } from '../../api/failure';

/** A new field is optional and needs no new version. For any other change, raise this and convert in `readOnlyCopy`. */
const VERSION = 1;

/** Android cannot read back a value over 2 MB. A UTF-16 unit takes at most three bytes there. */
const PART_LENGTH = 600_000;

const READ_TRIES = 3;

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

/** A read can fail for a moment, as while the database is locked. */
async function readPart(key: string, tries = READ_TRIES): Promise<string> {
  try {
    return (await AsyncStorage.getItem(key)) ?? '';
  } catch (cause) {
    if (tries > 1) return readPart(key, tries - 1);
    throw new FailureError('storage_unreadable', { cause });
  }
}

/** Undefined for a value that is missing, damaged or of another version. Fails if the storage does. */
export async function readOnlyCopy<T>(userId: string, name: string): Promise<T | undefined> {
  const first = await readPart(keyOf(userId, name));
  const [header = '', version, count] = /^(\d+),(\d+),/.exec(first) ?? [];
  if (Number(version) !== VERSION) return undefined;
  const rest = await Promise.all(range(1, Number(count)).map((part) => readPart(keyOf(userId, name, part))));
  const value: unknown = attempt(JSON.parse, first.slice(header.length) + rest.join(''));
  return isError(value) ? undefined : (value as T);
}

/** For what the server can send again, so that an unreadable value is as good as a missing one. */
export const readValue = <T>(userId: string, name: string): Promise<T | undefined> =>
  readOnlyCopy<T>(userId, name).catch(() => undefined);

export async function namesOfValues(userId: string): Promise<Set<string | undefined>> {
  const keys = (await AsyncStorage.getAllKeys()).map((key) => KEY.exec(key) ?? []);
  return new Set(keys.flatMap(([, owner, name]) => (owner === userId ? name : [])));
}

export async function removeValues(unwanted: (userId: string, name: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => {
    const [, userId, name] = KEY.exec(key) ?? [];
    return userId && name && unwanted(userId, name);
  });
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
