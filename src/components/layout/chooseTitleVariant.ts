import { TEXT_SIZES } from '@/theme/tokens';

const CHARACTER_WIDTH_EM = 0.56;
const MAX_LARGE_TITLE_LENGTH = 18;

interface TitleSpace {
  /** The width left by the header's buttons, divided by the font scale. */
  width: number;
  hasOverline: boolean;
}

/** Returns the length of the longer line when `title` breaks at the space nearest its middle. */
function getLineLength(title: string): number {
  const spaceIndexes = [...title.matchAll(/ /g)].map(({ index }) => index);
  return Math.min(title.length, ...spaceIndexes.map((index) => Math.max(index, title.length - index - 1)));
}

/** Returns the largest text variant in which `title` fits two lines with no word broken. */
export function chooseTitleVariant(
  title: string,
  { width, hasOverline }: TitleSpace,
): 'title' | 'heading' | 'bodyStrong' {
  const maxFontSize = width / (getLineLength(title) * CHARACTER_WIDTH_EM);
  if (!hasOverline && title.length <= MAX_LARGE_TITLE_LENGTH && maxFontSize >= TEXT_SIZES.title[0]) return 'title';
  return maxFontSize >= TEXT_SIZES.heading[0] ? 'heading' : 'bodyStrong';
}
