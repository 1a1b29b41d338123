import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { requirePostgres, requireServerPackages } from '../../dev/prerequisites.mjs';
import { buildPreview } from '../../dev/previewServer.mjs';

/** Builds the preview once for all workers. Returns the teardown. */
export default async function setUpRun() {
  requireServerPackages();
  await requirePostgres();
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'gridcall-preview-'));
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  await buildPreview(outputDirectory);
  return () => rm(outputDirectory, { recursive: true });
}
