import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

const WIDGETS = [
  {
    name: 'SafeToSpend',
    cellWidth: 2,
    en: { label: 'Safe to spend', description: 'What you can spend today and stay on target.' },
    ar: { label: 'المتاح اليوم', description: 'ما يمكنك إنفاقه اليوم دون تجاوز ميزانيتك.' },
  },
  {
    name: 'SpentToday',
    cellWidth: 2,
    en: { label: 'Spent today', description: 'Today’s spending beside the rest of your week.' },
    ar: { label: 'مصروف اليوم', description: 'مصروف اليوم مقارنةً ببقية أسبوعك.' },
  },
  {
    name: 'Budgets',
    cellWidth: 4,
    en: { label: 'Budgets', description: 'What’s left in each budget. Needs Safi Pro.' },
    ar: { label: 'الميزانيات', description: 'المتبقي في كل ميزانية. يتطلب صافي برو.' },
  },
  {
    name: 'Goals',
    cellWidth: 4,
    en: { label: 'Goals', description: 'How close you are to each goal. Needs Safi Pro.' },
    ar: { label: 'الأهداف', description: 'تقدّمك نحو كل هدف. يتطلب صافي برو.' },
  },
  {
    name: 'QuickLog',
    cellWidth: 4,
    en: { label: 'Quick log', description: 'Type or say an expense in one tap. Needs Safi Pro.' },
    ar: { label: 'تسجيل سريع', description: 'اكتب مصروفك أو قُله بلمسة واحدة. يتطلب صافي برو.' },
  },
];

const LIBRARY_IMAGE_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
/** Redraws the widgets if the system drops the midnight alarm. */
const UPDATE_PERIOD_MS = 6 * 60 * 60 * 1000;

/** The library derives the name of a description in the same way. */
function getStringName(widgetName: string, field: string): string {
  return `widget_${widgetName.toLowerCase()}_${field}`;
}

const LIBRARY_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf',
    './node_modules/@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf',
    './node_modules/@expo-google-fonts/ibm-plex-sans-arabic/500Medium/IBMPlexSansArabic_500Medium.ttf',
    './node_modules/@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf',
  ],
  widgets: WIDGETS.map(({ name, cellWidth, en }) => ({
    name,
    label: `@string/${getStringName(name, 'label')}`,
    description: en.description,
    previewImage: `./assets/widgets/${name}.png`,
    minWidth: `${70 * cellWidth - 30}dp`,
    minHeight: '110dp',
    targetCellWidth: cellWidth,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  })),
};

/** The library writes only the English descriptions. */
const withPickerStrings: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
      for (const directoryName of ['values', 'values-ar']) {
        const strings = WIDGETS.flatMap(({ name, en, ar }) =>
          Object.entries(directoryName === 'values' ? { label: en.label } : ar).map(([field, value]) =>
            AndroidConfig.Resources.buildResourceItem({ name: getStringName(name, field), value }),
          ),
        );
        await XML.writeXMLAsync({
          path: path.join(resourceDirectory, directoryName, 'widget_strings.xml'),
          xml: { resources: { string: strings } },
        });
      }
      return modConfig;
    },
  ]);

/** The library's provider serves the widget images to every app. modules/launcher declares a restricted one. */
const withoutLibraryImageProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application: AndroidConfig.Manifest.ManifestApplication & { provider?: { $: Record<string, string> }[] } =
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.provider = [
      ...(application.provider ?? []).filter(({ $ }) => $['android:name'] !== LIBRARY_IMAGE_PROVIDER),
      {
        $: {
          'android:name': LIBRARY_IMAGE_PROVIDER,
          'android:authorities': '${applicationId}.rnwidget.imageprovider',
          'tools:node': 'remove',
        },
      },
    ];
    return modConfig;
  });

const withAndroidWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['react-native-android-widget', LIBRARY_OPTIONS],
    withPickerStrings,
    withoutLibraryImageProvider,
  ]);

export default withAndroidWidgets;
