import {
  bundleForHermes,
  IS_HERMES_SUPPORTED,
  runOnHermes,
  UNSUPPORTED_HOST_MESSAGE,
} from '../hermes/run-on-hermes';

export async function checkEngine(temporaryDirectory: string): Promise<void> {
  if (!IS_HERMES_SUPPORTED) {
    console.warn(`engine on Hermes: ${UNSUPPORTED_HOST_MESSAGE}`);
    return;
  }
  const bundle = await bundleForHermes(require.resolve('./engine-scenario.ts'));
  console.log(`engine on Hermes: ${runOnHermes<string>(bundle, null, temporaryDirectory)}`);
}
