const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A design's name as the stem of a file name: its letters and digits, joined by hyphens. */
export function fileStem(name: string): string {
  const words = name.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const stem = [...words.join('-')].slice(0, 50).join('') || 'barn-star';
  return RESERVED_ON_WINDOWS.test(stem) ? `${stem}-star` : stem;
}
