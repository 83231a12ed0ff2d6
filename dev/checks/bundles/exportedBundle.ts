import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.string(),
    z.object({ bundle: z.string(), assets: z.array(z.object({ ext: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});

export interface BundledModule {
  /** Relative to the project root, with a leading slash. */
  path: string;
  /** Null for the app's own code. */
  packageName: string | null;
  source: string;
}

export interface ExportedBundle {
  bytecode: Buffer;
  modules: BundledModule[];
  assetExtensions: string[];
}

/** Reads one platform's output of `expo export --source-maps`. */
export function readExportedBundle(outputDirectory: string, platform: string): ExportedBundle {
  const readOutput = (filePath: string): Buffer =>
    readFileSync(path.join(outputDirectory, filePath));
  const readJson = (filePath: string): unknown => JSON.parse(readOutput(filePath).toString());

  const { bundle, assets } = metadataSchema.parse(readJson('metadata.json')).fileMetadata[platform];
  const { sources, sourcesContent } = sourceMapSchema.parse(readJson(`${bundle}.map`));
  return {
    bytecode: readOutput(bundle),
    modules: sources.map((sourcePath, index) => ({
      path: sourcePath,
      packageName: PACKAGE_NAME_PATTERN.exec(sourcePath)?.[1] ?? null,
      source: sourcesContent[index] ?? '',
    })),
    assetExtensions: assets.map(({ ext }) => ext),
  };
}
