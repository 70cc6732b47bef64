import path from 'node:path';

import { LOGO_CORNER_RADIUS, LOGO_PATH, LOGO_VIEW_SIZE } from '@/components/icons/logoShape';
import { COLORS } from '@/theme/tokens';
import { launchChromium } from '../automation/chromium';
import { REPOSITORY_ROOT } from '../cli/paths';
import { addCleanup, runCli } from '../cli/runCli';

interface IconFile {
  fileName: string;
  pixelSize: number;
  markScale: number;
  /** The corner radius of the blue square. Without it the background is transparent. */
  backgroundRadius?: number;
}

const ICON_FILES: IconFile[] = [
  { fileName: 'icon.png', pixelSize: 1024, markScale: 1.08, backgroundRadius: 0 },
  // Android launchers keep only the central 61% of an adaptive icon for certain.
  { fileName: 'adaptive-icon.png', pixelSize: 1024, markScale: 0.7 },
  { fileName: 'monochrome-icon.png', pixelSize: 1024, markScale: 0.7 },
  { fileName: 'notification-icon.png', pixelSize: 96, markScale: 1.5 },
  { fileName: 'splash-icon.png', pixelSize: 1024, markScale: 1, backgroundRadius: LOGO_CORNER_RADIUS },
];

function buildIconSvg({ pixelSize, markScale, backgroundRadius }: IconFile): string {
  const backgroundFill = backgroundRadius === undefined ? 'none' : COLORS.light.primary;
  return `<svg width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${LOGO_VIEW_SIZE} ${LOGO_VIEW_SIZE}">
    <rect width="100%" height="100%" rx="${backgroundRadius ?? 0}" fill="${backgroundFill}"/>
    <path d="${LOGO_PATH}" fill="${COLORS.light.onPrimary}" fill-rule="evenodd"
      transform="scale(${markScale})" transform-origin="center"/>
  </svg>`;
}

/** Usage: npx tsx dev/gallery/generateIcons.ts */
async function generateIcons(): Promise<number> {
  const browser = await launchChromium();
  addCleanup(() => browser.close());
  const page = await browser.newPage();
  for (const iconFile of ICON_FILES) {
    await page.setContent(buildIconSvg(iconFile));
    const outputPath = path.join(REPOSITORY_ROOT, 'assets', iconFile.fileName);
    await page.locator('svg').screenshot({ path: outputPath, omitBackground: iconFile.backgroundRadius !== 0 });
  }
  return 0;
}

runCli(generateIcons);
