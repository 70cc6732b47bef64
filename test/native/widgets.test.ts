import { existsSync } from 'node:fs';

import { createTranslator } from '@/i18n/translator';
import { MAX_LINK_TEXT_LENGTH, parseDeepLinkUrl } from '@/navigation/deepLinks';
import { QUICK_ACTION_NAMES } from '@/services/quickActions';
import { WIDGET_KINDS, WIDGET_SNAPSHOT_KEY } from '@/services/widgetSnapshot';
import {
  APPLICATION_ID,
  getProjectPath,
  listRepositoryFiles,
  readProjectFile,
  readXcodeTargets,
} from './nativeProject';

const APP_DIRECTORY = 'android/app/src/main';
const LAUNCHER_DIRECTORY = 'modules/launcher/android/src/main';

describe('Android', () => {
  const manifest = readProjectFile(`${APP_DIRECTORY}/AndroidManifest.xml`);

  test.each(WIDGET_KINDS)('declares the widget %s', (name) => {
    expect(manifest).toContain(`android:name=".widget.${name}"`);
  });

  test.each([
    ['values/widget_strings.xml', 'label'],
    ['values/strings.xml', 'description'],
    ['values-ar/widget_strings.xml', 'label'],
    ['values-ar/widget_strings.xml', 'description'],
  ])('%s has the %s of every widget', (filePath, field) => {
    const strings = readProjectFile(`${APP_DIRECTORY}/res/${filePath}`);

    expect(WIDGET_KINDS.filter((name) => !strings.includes(`"widget_${name.toLowerCase()}_${field}"`))).toEqual([]);
  });

  test('removes the image provider that any app can read', () => {
    expect(manifest).toMatch(/<provider android:name="[\w.]+RNWidgetImageProvider"[^>]* tools:node="remove"/);
  });

  test('lets only the system bind the Quick Settings tile', () => {
    expect(readProjectFile(`${LAUNCHER_DIRECTORY}/AndroidManifest.xml`)).toContain(
      'android:permission="android.permission.BIND_QUICK_SETTINGS_TILE"',
    );
  });

  test.each(QUICK_ACTION_NAMES)('has an icon for the launcher shortcut %s', (name) => {
    expect(existsSync(getProjectPath(LAUNCHER_DIRECTORY, `res/drawable/shortcut_${name}.xml`))).toBe(true);
    expect(readProjectFile(`${LAUNCHER_DIRECTORY}/java/app/safi/launcher/LauncherShortcuts.kt`)).toContain(
      `"${name}" to R.drawable.shortcut_${name}`,
    );
  });
});

describe('iOS', () => {
  test('embeds the widget extension in the app', () => {
    expect(Object.values(readXcodeTargets().Safi ?? {}).flat()).toContain('SafiWidgets.appex');
  });

  test('adds the extension to the App Group', () => {
    expect(readProjectFile('ios/.targets/SafiWidgets/generated.entitlements')).toContain(`group.${APPLICATION_ID}<`);
  });

  test("compiles the control's intent into the app too", () => {
    expect(readProjectFile('ios/Safi.xcodeproj/project.pbxproj')).toMatch(
      /target = \w+ \/\* Safi \*\/[^}]+_shared\/OpenQuickAddIntent\.swift/,
    );
  });

  test.each(WIDGET_KINDS)('declares the widget %s', (name) => {
    expect(readProjectFile('targets/widgets/SafiWidgets.swift')).toContain(`kind: "${name}"`);
  });

  test('reads the key that the app writes', () => {
    expect(readProjectFile('targets/widgets/_shared/WidgetSnapshot.swift')).toContain(`"${WIDGET_SNAPSHOT_KEY}"`);
  });

  test("limits Siri's text to the length that a link accepts", () => {
    expect(readProjectFile('app-intents/LogExpenseIntent.swift')).toContain(
      `maxTextLength = ${MAX_LINK_TEXT_LENGTH}\n`,
    );
  });

  test('translates every Siri phrase', () => {
    const phrases = readProjectFile('app-intents/SafiShortcuts.swift').match(/"[\w' ]*\\\(\.applicationName\)[\w ]*"/g);
    const translatedKeys = readProjectFile('app-intents/ar.lproj/AppShortcuts.strings').match(/^"[^"]+"/gm);

    expect(translatedKeys).toEqual(
      phrases?.map((phrase) => phrase.replace('\\(.applicationName)', '${applicationName}')),
    );
  });

  describe.each(['en', 'ar'] as const)('in %s', (language) => {
    test.each(['logPhrase', 'askPhrase'] as const)('Siri knows the %s that the app suggests', (key) => {
      const quotedPhrase = createTranslator(language)(`widgets.siri.${key}`);
      const expectedPhrase = quotedPhrase
        .replace(/[“”«»?؟]/g, '')
        .replace('’', "'")
        .replace(/Safi|صافي/, '${applicationName}');

      expect(readProjectFile(`app-intents/${language}.lproj/AppShortcuts.strings`)).toContain(`= "${expectedPhrase}";`);
    });
  });
});

test('native code opens only valid links', () => {
  const sourceFiles = listRepositoryFiles().filter((filePath) => /\.(kt|swift)$/.test(filePath));
  const urls = sourceFiles.flatMap((filePath) => readProjectFile(filePath).match(/safi:\/\/[^"]+/g) ?? []);

  expect(urls).not.toEqual([]);
  expect(urls.filter((url) => !parseDeepLinkUrl(url))).toEqual([]);
});
