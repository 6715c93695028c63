import { z } from 'zod';
import notes from '@/assets/content/remedy-notes.json';

export interface Remedy {
  number: number;
  title: string;
  /** Null in a build made without the book's text. */
  originalText: string | null;
  note: string;
}

/** Joins our titles and notes to the book's texts, which are in the order of their numbers. */
export function remediesWith(texts: unknown): Remedy[] {
  const originals = z.array(z.string()).parse(texts);
  return notes.map((entry) => ({ ...entry, originalText: originals[entry.number - 1] ?? null }));
}

const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[‘’]/g, "'")
    .replace(/[“”"]/g, ' ');

/** A search that needs every typed word, in any order. A number finds its own entry first. */
export function searchOver(remedies: Remedy[]): (query: string) => Remedy[] {
  let index: string[] | undefined;
  return (query) => {
    const words = [...new Set(folded(query).split(/\s+/).filter(Boolean))];
    if (words.length === 0) return remedies;
    const texts = (index ??= remedies.map((one) =>
      folded(`${one.number} ${one.title} ${one.originalText ?? ''} ${one.note}`),
    ));
    const number = Number(/^(?:#|no\.?)?\s*(\d+)\.?$/i.exec(query.trim())?.[1]);
    const found = remedies.filter((one, i) => one.number !== number && words.every((word) => texts[i]!.includes(word)));
    return [...remedies.filter((one) => one.number === number), ...found];
  };
}

/** The text's paragraphs. The crosses of single letters only take their shape when centred. */
export const paragraphsOf = (text: string) =>
  text.split('\n\n').map((paragraph) => ({ text: paragraph, centred: /^I\.\nN\. I\. R\.\n/.test(paragraph) }));
