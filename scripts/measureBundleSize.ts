/** Prints the size of each platform's Hermes bundle and assets, and fails above the limit. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_TOTAL_BYTES = 7_000_000;
const OUTPUT_DIRECTORY = '.cache/bundle-size';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function sumFileSizes(relativePaths: string[]): number {
  return [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((total, size) => total + size, 0);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

execFileSync('npx', ['expo', 'export', '--output-dir', OUTPUT_DIRECTORY], {
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  stdio: 'inherit',
});

const { fileMetadata } = JSON.parse(
  readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
) as ExportMetadata;

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const bundleBytes = sumFileSizes([bundle]);
  const assetBytes = sumFileSizes(assets.map((asset) => asset.path));
  const totalBytes = bundleBytes + assetBytes;
  console.log(
    `${platform}: ${formatMegabytes(totalBytes)} ` +
      `(bytecode ${formatMegabytes(bundleBytes)}, assets ${formatMegabytes(assetBytes)})`,
  );
  if (totalBytes > MAX_TOTAL_BYTES) {
    console.error(`${platform} exceeds the limit of ${formatMegabytes(MAX_TOTAL_BYTES)}.`);
    process.exitCode = 1;
  }
}
