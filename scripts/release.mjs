// Exports all three platforms for release. It refuses to go without the remedy texts unless told to.
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

const { values } = parseArgs({ options: { 'without-remedy-texts': { type: 'boolean' } } });
const commands = [
  ['node', 'scripts/remedies.mjs', ...(values['without-remedy-texts'] ? [] : ['--release'])],
  ['npx', 'expo', 'export', '--output-dir', 'dist-release'],
];
for (const [command, ...args] of commands) {
  const { status } = spawnSync(command, args, { stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
