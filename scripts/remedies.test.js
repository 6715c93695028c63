import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'remedies-'));
afterAll(() => rmSync(folder, { recursive: true }));

const book = Array.from({ length: 167 }, (_, i) => ({ number: i + 1, originalText: ` Made-up\ntext ${i + 1}` }));

function bundle(content, script = ['scripts/remedies.mjs', '--out', join(folder, 'out.json')]) {
  const source = join(folder, content === undefined ? 'absent.json' : 'book.json');
  if (content !== undefined) writeFileSync(source, typeof content === 'string' ? content : JSON.stringify(content));
  const { status, stderr } = spawnSync('node', script, {
    env: { ...process.env, REMEDY_TEXTS: source },
    encoding: 'utf8',
  });
  return status === 0 ? JSON.parse(readFileSync(join(folder, 'out.json'), 'utf8')) : stderr;
}

test('bundles the texts unchanged, in the order of their numbers', () => {
  expect(bundle([...book].reverse())).toEqual(book.map(({ originalText }) => originalText));
});

test('a file that is wrong stops the build and says why', () => {
  expect(bundle(book.filter(({ number }) => number !== 42))).toContain('Entry 42 is missing');
  expect(bundle([...book, book[0]])).toContain('Entry 1 is repeated');
  expect(bundle(book.with(3, { number: 4, originalText: ' ' }))).toContain('The text is empty');
  expect(bundle('not JSON')).toContain('does not hold the 167 remedy texts');
});

test('without the file a build goes on, and a release refuses', () => {
  expect(bundle()).toEqual([]);
  expect(bundle(undefined, ['scripts/release.mjs'])).toContain('--without-remedy-texts');
});
