import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export const FORMAT_VERSION = 1;

export const keys = {
  design: (id: string) => `design:${id}`,
  draft: (id: string) => `draft:${id}`,
  paint: (id: string) => `paint:${id}`,
};

export type Stored<T> =
  { status: 'ok'; data: T } | { status: 'missing' } | { status: 'unreadable'; reason: string } | { status: 'newer' };

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

export function parseRecord<T>(text: string | null, schema: z.ZodType<T>): Stored<T> {
  if (text === null) return { status: 'missing' };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > FORMAT_VERSION ? { status: 'newer' } : { status: 'ok', data: schema.parse(data) };
  } catch (error) {
    return { status: 'unreadable', reason: error instanceof z.ZodError ? error.issues[0]!.message : String(error) };
  }
}

/** Rejects when the device refuses the read. */
export const readRecord = async <T>(key: string, schema: z.ZodType<T>) =>
  parseRecord(await AsyncStorage.getItem(key), schema);

/** Rejects when the data breaks its schema or the device refuses the write. */
export const writeRecord = async <T>(key: string, schema: z.ZodType<T>, data: T) =>
  AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data: schema.parse(data) }));
