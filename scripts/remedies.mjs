// Bundles the remedy book's text, which is a build input and never committed. See docs/content.md.
// Usage: node scripts/remedies.mjs [--release] [--out FILE]
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

const COUNT = 167;
const { values } = parseArgs({
  options: { release: { type: 'boolean' }, out: { type: 'string', default: 'assets/generated/remedy-texts.json' } },
});
const source = process.env.REMEDY_TEXTS || '../shared/sources/hohman.json';

function stop(message) {
  console.error(message);
  process.exit(1);
}

function readTexts() {
  const entry = z.object({
    number: z.int().min(1).max(COUNT),
    originalText: z.string().regex(/\S/, 'The text is empty'),
  });
  const entries = z.array(entry).parse(JSON.parse(new TextDecoder().decode(readFileSync(source))));
  return Array.from({ length: COUNT }, (_, i) => {
    const matches = entries.filter(({ number }) => number === i + 1);
    if (matches.length !== 1) throw new Error(`Entry ${i + 1} is ${matches.length ? 'repeated' : 'missing'}.`);
    return matches[0].originalText;
  });
}

let texts = [];
if (existsSync(source)) {
  try {
    texts = readTexts();
  } catch (error) {
    stop(
      `${source} does not hold the ${COUNT} remedy texts.\n${error instanceof z.ZodError ? z.prettifyError(error) : error.message}`,
    );
  }
} else if (values.release) {
  stop(`No remedy texts at ${source}. Set REMEDY_TEXTS, or pass --without-remedy-texts to release without them.`);
} else {
  console.warn(`No remedy texts at ${source}: this build shows titles and notes only.`);
}
mkdirSync(dirname(values.out), { recursive: true });
writeFileSync(values.out, JSON.stringify(texts));
