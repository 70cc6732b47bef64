import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const KOTLIN_SOURCE = [
  '    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0',
  '    if (savedInstanceState != null || isFromHistory) intent = android.content.Intent.makeMainActivity(componentName)',
].join('\n');

/**
 * Android restores an activity with the intent that first started it, which would file a shared text again or reopen
 * the microphone. A lifecycle listener cannot detect the restore, because `MainActivity` passes on no saved state.
 */
const withoutRestoredIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      tag: 'without-restored-intent',
      comment: '    //',
    }).contents;
    return activityConfig;
  });

export default withoutRestoredIntent;
