import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

/**
 * Android starts an activity that it restores with the intent that first launched it. If that was
 * "Open with", the file would be imported again.
 */
const withOpenOnce: ConfigPlugin = (config) =>
  withMainActivity(config, (activity) => {
    activity.modResults.contents = CodeGenerator.mergeContents({
      src: activity.modResults.contents,
      tag: 'open-once',
      comment: '//',
      anchor: /fun onCreate\(savedInstanceState/,
      offset: 1,
      newSrc: `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) intent.data = null`,
    }).contents;
    return activity;
  });

export default withOpenOnce;
