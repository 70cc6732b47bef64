import type { AppDriver } from '../automation/appDriver';
import type { Scenario } from '../automation/scenario';

const HOLD_MS = 600;
const LINES = {
  preview: { en: 'coffee 45, taxi 80 yesterday, pharmacy', ar: 'قهوة ٤٥ وتاكسي ٨٠ امبارح، صيدلية' },
  mixed: {
    en: 'salary 1,250,000 and uber 140 by card, a very long weekend at the Red Sea hotel €180, withdrew 2k, tea 0',
    ar: 'قبضت المرتب مليون وربع واوبر ١٤٠ بالفيزا، فندق على البحر الأحمر في إجازة طويلة ١٨٠ يورو، سحبت ألفين، شاي ٠',
  },
  loans: {
    en: 'lent Hany 500, borrowed 200 from Dina, paid Sami back 150',
    ar: 'سلفت هاني ٥٠٠، استلفت ٢٠٠ من دينا، رجعت لسامي ١٥٠',
  },
  transfer: { en: 'paid my credit card 500', ar: 'سداد فيزا ٥٠٠' },
  bankText: {
    en: 'Your card ending 2046 was charged EGP 412.50 at SPINNEYS',
    ar: 'تم خصم 230 جنيه من بطاقتك رقم 2046 عند SEOUDI',
  },
  split: { en: 'fish and rice 140', ar: 'فول و طعمية ٣٠' },
  spoken: { en: 'coffee forty five and taxi eighty', ar: 'قهوة بخمسة وأربعين وتاكسي بتمانين' },
};

async function typeLine({ pressText, fillField, t }: AppDriver, line: string): Promise<void> {
  await pressText(t('common.tabs.add'));
  await fillField(t('quickAdd.field'), line);
}

async function speakLine({ page }: AppDriver, line: string): Promise<void> {
  await page.waitForFunction(() => window.safi.services.speech.getActiveRequest());
  await page.evaluate((transcript) => {
    const { speech } = window.safi.services;
    for (const level of [0.4, 0.8, 0.3, 0.6, 1, 0.5, 0.3, 0.8, 1, 0.6, 0.4, 0.9, 1])
      speech.getActiveRequest()?.onVolume(level);
    speech.speakText(transcript);
  }, line);
}

async function holdAndSpeak(driver: AppDriver, line: string): Promise<void> {
  await driver.locateText(driver.t('common.tabs.add')).hover();
  await driver.page.mouse.down();
  await driver.page.waitForTimeout(HOLD_MS);
  await speakLine(driver, line);
}

async function pressMicrophone({ pressText, t }: AppDriver): Promise<void> {
  await pressText(t('common.tabs.add'));
  await pressText(t('quickAdd.voice.speak'));
}

export const scenarios: Scenario[] = [
  { name: 'transfer', runSteps: (driver, { language }) => typeLine(driver, LINES.transfer[language]) },
  { name: 'bankText', runSteps: (driver, { language }) => typeLine(driver, LINES.bankText[language]) },
  { name: 'empty', runSteps: ({ pressText, t }) => pressText(t('common.tabs.add')) },
  { name: 'preview', runSteps: (driver, { language }) => typeLine(driver, LINES.preview[language]) },
  { name: 'mixed', runSteps: (driver, { language }) => typeLine(driver, LINES.mixed[language]) },
  { name: 'loans', runSteps: (driver, { language }) => typeLine(driver, LINES.loans[language]) },
  {
    name: 'other-language',
    runSteps: (driver, { language }) => typeLine(driver, LINES.preview[language === 'en' ? 'ar' : 'en']),
  },
  {
    name: 'fix-row',
    runSteps: async (driver, { language }) => {
      await typeLine(driver, LINES.split[language]);
      await driver.pressText(driver.t('quickAdd.fixes.missingAmount'));
    },
  },
  {
    name: 'edit-row',
    runSteps: async (driver) => {
      await typeLine(driver, 'Zooba 210');
      await driver.pressText('Zooba');
    },
  },
  {
    name: 'partly-saved',
    runSteps: async (driver, { language }) => {
      await typeLine(driver, LINES.preview[language]);
      await driver.pressText(new RegExp(driver.t('quickAdd.save', { count: 2 })));
    },
  },
  { name: 'listening', runSteps: pressMicrophone },
  {
    name: 'microphone-denied',
    prepareFakes: () => window.safi.services.speech.setPermission('denied'),
    runSteps: pressMicrophone,
  },
  { name: 'hold', runSteps: (driver, { language }) => holdAndSpeak(driver, LINES.spoken[language]) },
  {
    name: 'hold-cancelling',
    runSteps: async (driver, { language }) => {
      await holdAndSpeak(driver, LINES.spoken[language]);
      await driver.page.mouse.move(160, 500, { steps: 8 });
      await driver.waitForText(driver.t('quickAdd.voice.releaseToCancel'));
    },
  },
  {
    name: 'hold-released',
    runSteps: async (driver, { language }) => {
      await holdAndSpeak(driver, LINES.spoken[language]);
      await driver.page.mouse.up();
      await driver.waitForText(new RegExp(driver.t('quickAdd.save', { count: 2 })));
    },
  },
];
