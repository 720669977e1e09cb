import { withMainApplication, type ConfigPlugin } from 'expo/config-plugins';
import { editSource } from './project-files';

const IMPORTS = `
import com.facebook.react.modules.network.OkHttpClientProvider
import okhttp3.Dispatcher`;

const CLIENT_FACTORY = `
    OkHttpClientProvider.setOkHttpClientFactory {
      val dispatcher = Dispatcher()
      dispatcher.maxRequests = 128
      dispatcher.maxRequestsPerHost = 64
      OkHttpClientProvider.createClientBuilder().dispatcher(dispatcher).build()
    }`;

/**
 * Android's default HTTP client queues the sixth concurrent request to a host and caches responses on
 * disk. This one has no cache and leaves concurrency to the engine.
 */
export const withHttpClient: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    editSource(mod.modResults, 'setOkHttpClientFactory', [
      [/^import com\.facebook\.react\.ReactHost$/m, `$&${IMPORTS}`],
      [/super\.onCreate\(\)/, `$&${CLIENT_FACTORY}`],
    ]);
    return mod;
  });
