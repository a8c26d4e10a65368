// The entry point of "npm run dev".
import { startMetro, type MetroProcess } from './expo/startMetro';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from './paths';
import { readDevSettings, type DevSettings } from './server/devSettings';
import { formatSummary } from './server/formatSummary';
import { startDevBackend } from './server/startDevBackend';

function startPreviewMetro({ previewPort, apiPort }: DevSettings): MetroProcess {
  return startMetro({
    name: 'preview',
    directory: PREVIEW_DIRECTORY,
    args: ['--localhost', '--port', String(previewPort)],
    environment: { EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}` },
  });
}

function startPhoneMetro({ metroPort, apiPort, lanAddress }: DevSettings): MetroProcess {
  return startMetro({
    name: 'phone',
    directory: MOBILE_DIRECTORY,
    args: ['--dev-client', lanAddress ? '--lan' : '--localhost', '--port', String(metroPort)],
    environment: { API_PORT: String(apiPort) },
  });
}

/** Metro compiles on the first request, during which a browser would show a blank page. */
async function compilePreview({ previewPort }: DevSettings): Promise<void> {
  const page = await fetch(`http://localhost:${previewPort}`);
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!bundlePath) return;
  // fetch gives up after five minutes, and Metro then carries on compiling.
  await fetch(new URL(bundlePath, page.url), { method: 'HEAD' }).catch(() => null);
}

/** The listeners stay, because both the terminal and npm send the signal. */
function waitForStopSignal(): Promise<'signal'> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve('signal'));
  });
}

async function runBundlersUntilStopped(settings: DevSettings): Promise<void> {
  const stopSignal = waitForStopSignal();
  const bundlers = [startPreviewMetro(settings), startPhoneMetro(settings)];
  try {
    const allReady = Promise.all(bundlers.map(({ ready }) => ready)).then(() =>
      compilePreview(settings),
    );
    if ((await Promise.race([stopSignal, allReady])) === 'signal') return;
    console.log(formatSummary(settings));

    const cause = await Promise.race([stopSignal, ...bundlers.map(({ exited }) => exited)]);
    if (cause !== 'signal') throw new Error('A Metro process exited unexpectedly');
  } finally {
    await Promise.all(bundlers.map((bundler) => bundler.stop()));
  }
}

async function main(): Promise<void> {
  const settings = await readDevSettings();
  console.log('Preparing the database and the demo city…');
  const backend = await startDevBackend(settings);
  try {
    console.log('Compiling the preview, which takes about a minute the first time…');
    await runBundlersUntilStopped(settings);
  } finally {
    await backend.stop();
  }
}

main().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
