import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';
import { editSource } from './project-files';

/** In a foreground launch the scene starts the host within the delay, and this call does nothing. */
const HOST_STARTUP = `\
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }

`;

/**
 * Expo starts React Native when a scene connects, and iOS connects none when it launches the app
 * for a background task. This runs the entry point, which defines the task, in that launch too.
 */
export const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    editSource(mod.modResults, 'initializeReactHost', [
      [/^ +return super\.application\(application, didFinishLaunching/m, `${HOST_STARTUP}$&`],
    ]);
    return mod;
  });
