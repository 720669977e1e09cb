import { withAppDelegate, withMainApplication, type ConfigPlugin } from 'expo/config-plugins';
import { editSource } from './project-files';

const MAX_REQUESTS_PER_HOST = 64;

const IMPORTS = `
import com.facebook.react.modules.network.OkHttpClientProvider
import okhttp3.Dispatcher`;

const CLIENT_FACTORY = `
    OkHttpClientProvider.setOkHttpClientFactory {
      val dispatcher = Dispatcher()
      dispatcher.maxRequests = 128
      dispatcher.maxRequestsPerHost = ${MAX_REQUESTS_PER_HOST}
      OkHttpClientProvider.createClientBuilder().dispatcher(dispatcher).build()
    }`;

const SESSION_CONFIGURATION = `\
    ExpoFetchCustomExtension.setCustomURLSessionConfigurationProvider {
      let configuration = URLSessionConfiguration.ephemeral
      configuration.urlCache = nil
      configuration.httpMaximumConnectionsPerHost = ${MAX_REQUESTS_PER_HOST}
      return configuration
    }
`;

const withAndroidClient: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    editSource(mod.modResults, 'setOkHttpClientFactory', [
      [/^import com\.facebook\.react\.ReactHost$/m, `$&${IMPORTS}`],
      [/super\.onCreate\(\)/, `$&${CLIENT_FACTORY}`],
    ]);
    return mod;
  });

const withIosSession: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    editSource(mod.modResults, 'ExpoFetchCustomExtension', [
      [/^ +let delegate = ReactNativeDelegate\(\)$/m, `${SESSION_CONFIGURATION}$&`],
    ]);
    return mod;
  });

/**
 * Both systems' default HTTP clients cache responses on disk, and queue all but a few requests to a
 * host while their timeouts run. These have no cache and leave concurrency to the engine.
 */
export const withHttpClient: ConfigPlugin = (config) => withIosSession(withAndroidClient(config));
