import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/**
 * Expo starts JavaScript when a scene connects. None does when iOS relaunches the app for a
 * background fix, so the recording would not go on.
 */
const withLaunchForFixes: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      tag: 'launch-for-fixes',
      comment: '//',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      newSrc: `    if launchOptions?[.location] != nil {
      factory.startReactNative(withModuleName: "main", in: nil, launchOptions: launchOptions)
    }`,
    }).contents;
    return delegate;
  });

export default withLaunchForFixes;
