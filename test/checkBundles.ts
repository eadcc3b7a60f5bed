// Checks the output of `npm run build` and prints the size of each platform's bundle and assets.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'client/dist';
const DEVELOPMENT_SOURCE = /^\/(dev|test|benchmarks)\/|\.test\.tsx?$|react-native-web/;

const readJson = (path) => JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
const getMegabytes = (path) => statSync(join(OUTPUT_DIRECTORY, path)).size / 1e6;

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);

  assert.match(bundle, /\.hbc$/, `The ${platform} bundle is not Hermes bytecode`);
  assert.ok(sources.includes('/client/index.ts'), `The ${platform} source map does not list /client/index.ts`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );

  const assetMegabytes = assets.reduce((sum, asset) => sum + getMegabytes(asset.path), 0);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/ or test/; ` +
      `bundle ${getMegabytes(bundle).toFixed(2)} MB, ${assets.length} assets ${assetMegabytes.toFixed(2)} MB`,
  );
}
