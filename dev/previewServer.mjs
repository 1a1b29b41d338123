import path from 'node:path';
import { build, preview } from 'vite';
import { ROOT_DIRECTORY } from './paths.cjs';

const SHARED_OPTIONS = {
  configFile: path.join(ROOT_DIRECTORY, 'vite.config.mjs'),
  logLevel: 'warn',
};

/** Writes a production build of the preview to `outputDirectory`. */
export function buildPreview(outputDirectory) {
  return build({ ...SHARED_OPTIONS, build: { outDir: outputDirectory, emptyOutDir: true } });
}

/** Rebuilds a development preview on each source change. Resolves after the first build. */
export async function watchPreview(outputDirectory) {
  process.env.NODE_ENV = 'development';
  const watcher = await build({
    ...SHARED_OPTIONS,
    mode: 'development',
    build: { outDir: outputDirectory, emptyOutDir: true, sourcemap: true, watch: {} },
  });
  await new Promise(resolve => watcher.on('event', ({ code }) => code === 'END' && resolve()));
}

/** Serves a built preview, with the API behind /api on the same origin. Port 0 is any free port. */
export async function startPreviewServer({ outputDirectory, apiUrl, port = 0 }) {
  const server = await preview({
    ...SHARED_OPTIONS,
    logLevel: 'silent',
    build: { outDir: outputDirectory },
    preview: {
      host: '127.0.0.1',
      port,
      proxy: { '/api': { target: apiUrl, rewrite: url => url.slice('/api'.length) } },
    },
  });
  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    stop: () => server.close(),
  };
}
