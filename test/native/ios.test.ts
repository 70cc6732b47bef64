import { existsSync } from 'node:fs';
import path from 'node:path';

import { createTranslator } from '@/i18n/translator';
import {
  APPLICATION_ID,
  getProjectPath,
  listRepositoryFiles,
  readProjectFile,
  readXcodeTargets,
} from './nativeProject';

const targets = readXcodeTargets();
const intentFiles = listRepositoryFiles().filter((filePath) => filePath.startsWith('app-intents/'));

function listIntentFileNames(extension: string) {
  return [
    ...new Set(
      intentFiles.filter((filePath) => filePath.endsWith(extension)).map((filePath) => path.basename(filePath)),
    ),
  ];
}

function readStrings(filePath: string) {
  const entries = readProjectFile(filePath).matchAll(/^"?(.+?)"? = "(.+)";$/gm);
  return Object.fromEntries([...entries].map(([, key, value]) => [key, value]));
}

test.each(listIntentFileNames('.swift'))('compiles %s into the app target', (fileName) => {
  expect(targets.Safi?.Sources).toContain(fileName);
});

test.each(listIntentFileNames('.strings'))('copies %s into the app once', (fileName) => {
  expect(targets.Safi?.Resources?.filter((name) => name === fileName)).toHaveLength(1);
});

test('refers to every intent file by a path that exists', () => {
  const references = readProjectFile('ios/Safi.xcodeproj/project.pbxproj').match(/\.\.\/app-intents\/[\w./]+/g) ?? [];

  expect(new Set(references.filter((reference) => existsSync(getProjectPath('ios', reference)))).size).toBe(
    intentFiles.length,
  );
});

test.each(listIntentFileNames('.strings'))('%s has the same keys in English and Arabic', (fileName) => {
  const listKeys = (language: string) => Object.keys(readStrings(`app-intents/${language}.lproj/${fileName}`));

  expect(listKeys('ar')).toEqual(listKeys('en'));
});

test('builds the share extension without the intents', () => {
  const fileNames = Object.values(targets['expo-sharing-extension'] ?? {}).flat();

  expect(fileNames).toContain('ShareIntoViewController.swift');
  expect(fileNames).not.toContain('SaveBankTextIntent.swift');
});

test('embeds the share extension in the app', () => {
  expect(Object.values(targets.Safi ?? {}).flat()).toContain('expo-sharing-extension.appex');
});

test.each(['Safi', 'expo-sharing-extension'])('%s belongs to the App Group', (targetName) => {
  expect(readProjectFile(`ios/${targetName}/${targetName}.entitlements`)).toContain(
    `<string>group.${APPLICATION_ID}</string>`,
  );
});

test("declares the reason for reading the App Group's defaults", () => {
  expect(readProjectFile('ios/Safi/PrivacyInfo.xcprivacy')).toContain('<string>1C8F.1</string>');
});

test('declares that bank texts are collected', () => {
  expect(readProjectFile('ios/Safi/PrivacyInfo.xcprivacy')).toContain('NSPrivacyCollectedDataTypeEmailsOrTextMessages');
});

test.each(['Safi', 'expo-sharing-extension'])('copies one privacy manifest into %s', (targetName) => {
  expect(targets[targetName]?.Resources?.filter((name) => name === 'PrivacyInfo.xcprivacy')).toHaveLength(1);
  expect(existsSync(getProjectPath('ios', targetName, 'PrivacyInfo.xcprivacy'))).toBe(true);
});

test("gives the share extension the app's name", () => {
  expect(readProjectFile('ios/expo-sharing-extension/Info.plist')).toMatch(
    /CFBundleDisplayName<\/key>\s*<string>Safi</,
  );
});

test('has the motion purpose string that App Store Connect requires of expo-location', () => {
  expect(readProjectFile('ios/Safi/Info.plist')).toMatch(/<key>NSMotionUsageDescription<\/key>\s*<string>Safi /);
});

describe.each(['en', 'ar'] as const)('in %s', (language) => {
  test('every permission text of a release build is localized', () => {
    const permissionKeys = readProjectFile('ios/Safi/Info.plist').match(/NS(?!LocalNetwork)\w+UsageDescription/g)!;
    const strings = readStrings(`ios/Safi/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(Object.keys(strings)).toEqual(expect.arrayContaining(permissionKeys));
  });

  test('the intents have the labels that Capture Setup shows', () => {
    const t = createTranslator(language);

    expect(readStrings(`app-intents/${language}.lproj/Localizable.strings`)).toMatchObject({
      'Save bank text': t('captureSetup.labels.saveBankText'),
      'Save Apple Pay payment': t('captureSetup.labels.saveApplePay'),
      'Save past text': t('captureSetup.labels.savePastText'),
      'Review past texts': t('captureSetup.labels.reviewPastTexts'),
      Card: t('captureSetup.labels.card'),
      Merchant: t('captureSetup.labels.merchant'),
      Amount: t('captureSetup.labels.amount'),
      Date: t('captureSetup.labels.date'),
      Text: t('captureSetup.labels.text'),
      Sender: t('captureSetup.labels.sender'),
      'From an app': t('captureSetup.labels.fromApp'),
    });
  });
});
