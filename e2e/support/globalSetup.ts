import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview, type PreviewServer } from 'vite';
import { setUpServer } from '../../dev/testing/integration/globalSetup';
import { stopServer } from '../../dev/testing/integration/serverProcess';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

type BuildMode = 'development' | 'production';

async function startPreview(
  mode: BuildMode,
  outputDirectory: string,
): Promise<PreviewServer> {
  Object.assign(process.env, {
    NODE_ENV: mode,
    VITE_API_URL: process.env.INTEGRATION_API_URL,
  });
  const config = {
    configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mts'),
    mode,
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false },
    preview: { port: 0 },
  } as const;
  await build(config);
  return preview(config);
}

/** Starts the API and the preview, and returns the function that stops them. */
export async function startServers(
  mode: BuildMode,
): Promise<() => Promise<void>> {
  await setUpServer(path.join(ROOT_DIRECTORY, 'content'));
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'quartile-preview-'),
  );
  let previewServer: PreviewServer | undefined;

  async function tearDownServers(): Promise<void> {
    await stopServer();
    await previewServer?.close();
    await rm(outputDirectory, { recursive: true });
  }

  try {
    previewServer = await startPreview(mode, outputDirectory);
  } catch (error) {
    await tearDownServers();
    throw error;
  }
  process.env.PREVIEW_URL = previewServer.resolvedUrls?.local[0];
  return tearDownServers;
}

/** Tests use a development build, because React logs its warnings only in that build. */
export default function setUpServers(): Promise<() => Promise<void>> {
  return startServers('development');
}
