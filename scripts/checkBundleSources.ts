/** Fails if a source map in the export directory (the first argument) lists development code. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|test)\//;
const ENTRY_SOURCE = /^\/?index\.ts$/;

const exportDirectory = process.argv[2] ?? 'dist';

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);

  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    throw new Error(`The source maps in ${bundleDirectory} do not list index.ts.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, e2e/ or test/.`);
}
