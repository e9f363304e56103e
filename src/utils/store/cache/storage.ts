import AsyncStorage from '@react-native-async-storage/async-storage';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import range from 'lodash/range';
import { FailureError } from '../../api/failure';

/** A new field is optional and needs no new version. For any other change, raise this and convert in `readCopy`. */
const VERSION = 1;

/** Android cannot read back a value over 2 MB. A UTF-16 unit takes at most three bytes there. */
const PART_LENGTH = 600_000;

const READ_TRIES = 3;

const KEY = /^outfit\/([^/]+)\/([^#]+)/;
/** Each of these is followed by a part's number. */
const mainOf = (userId: string, name: string): string => `outfit/${userId}/${name}#`;
const spareOf = (userId: string, name: string): string => `${mainOf(userId, name)}spare`;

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
async function writeCopy(copy: string, json: string): Promise<void> {
  const [first, ...rest] = split(json);
  // iOS writes each key by itself, and parts of two writes might read as one value. So the first part comes last.
  if (rest.length > 0) {
    await AsyncStorage.multiRemove([copy + 0]);
    await AsyncStorage.multiSet(rest.map((part, index) => [copy + (index + 1), part]));
  }
  await AsyncStorage.multiSet([[copy + 0, `${VERSION},${rest.length + 1},${first}`]]);
}

/** For what the server can send again. */
export const writeValue = (userId: string, name: string, value: unknown): Promise<void> =>
  writeCopy(mainOf(userId, name), JSON.stringify(value));

/** For what only this phone has. It is stored twice, so that one copy is whole wherever the writing stops. */
export async function writeOnlyCopy(userId: string, name: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  await writeCopy(spareOf(userId, name), json);
  await writeCopy(mainOf(userId, name), json);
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

/** Undefined for a copy that is missing, damaged or of another version. */
async function readCopy<T>(copy: string): Promise<T | undefined> {
  const first = await readPart(copy + 0);
  const [header = '', version, count] = /^(\d+),(\d+),/.exec(first) ?? [];
  if (Number(version) !== VERSION) return undefined;
  const rest = await Promise.all(range(1, Number(count)).map((part) => readPart(copy + part)));
  const value: unknown = attempt(JSON.parse, first.slice(header.length) + rest.join(''));
  return isError(value) ? undefined : (value as T);
}

/** Undefined if neither copy is whole. Fails if the storage does. */
export async function readOnlyCopy<T>(userId: string, name: string): Promise<T | undefined> {
  const main = await readCopy<T>(mainOf(userId, name));
  if (main !== undefined) return main;
  const spare = await readCopy<T>(spareOf(userId, name));
  // The next write starts with the spare, which must not be the only whole copy then.
  if (spare !== undefined) await Promise.allSettled([writeValue(userId, name, spare)]);
  return spare;
}

/** An unreadable value is as good as a missing one, since the server can send it again. */
export const readValue = <T>(userId: string, name: string): Promise<T | undefined> =>
  readCopy<T>(mainOf(userId, name)).catch(() => undefined);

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
