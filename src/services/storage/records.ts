import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const FORMAT_VERSION = 1;

export const keys = {
  design: (id: string) => `design:${id}`,
  draft: (id: string) => `draft:${id}`,
  paint: (id: string) => `paint:${id}`,
  settings: 'settings',
  purchase: 'purchase',
  standInStore: 'stand-in-store',
};

export type Stored<T> =
  { status: 'ok'; data: T } | { status: 'missing' } | { status: 'unreadable'; reason: string } | { status: 'newer' };

/** Records that the app may not overwrite or remove until the user asks. */
export const isProtected = <T>(record: Stored<T>): record is Extract<Stored<T>, { status: 'unreadable' | 'newer' }> =>
  record.status === 'unreadable' || record.status === 'newer';

export const dataOf = <T>(record: Stored<T>) => (record.status === 'ok' ? record.data : null);

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

export function parseRecord<T>(text: string | null, schema: z.ZodType<T>): Stored<T> {
  if (text === null) return { status: 'missing' };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > FORMAT_VERSION ? { status: 'newer' } : { status: 'ok', data: schema.parse(data) };
  } catch (error) {
    return {
      status: 'unreadable',
      reason: error instanceof z.ZodError ? error.issues[0]!.message : 'It is not complete',
    };
  }
}

/** Rejects when the device refuses the read. */
export const readRecord = async <T>(key: string, schema: z.ZodType<T>) =>
  parseRecord(await AsyncStorage.getItem(key), schema);

/** Rejects when the data breaks its schema, the key holds a protected record, or the device refuses the write. */
export async function writeRecord<T>(key: string, schema: z.ZodType<T>, data: T) {
  const text = JSON.stringify({ version: FORMAT_VERSION, data: schema.parse(data) });
  if (isProtected(await readRecord(key, schema)))
    throw new Error(`${key} holds a record that this version cannot read`);
  await AsyncStorage.setItem(key, text);
}

export const removeRecord = (key: string) => AsyncStorage.removeItem(key);

/** The unparsed text under every key with this prefix, by what follows the prefix. A failed read gives empty text. */
export async function readAll(prefix: string): Promise<{ id: string; text: string }[]> {
  const found = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (found.length === 0) return [];
  // One bad value fails a whole batch on a phone, and must not hide the others.
  const oneByOne = () =>
    Promise.all(found.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => '')] as const));
  const pairs = await AsyncStorage.multiGet(found).catch(oneByOne);
  return pairs.flatMap(([key, text]) => (text === null ? [] : [{ id: key.slice(prefix.length), text }]));
}
