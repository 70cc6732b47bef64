import { TEXT_SIZES } from '../../theme/tokens';

const CHARACTER_WIDTH_EM = 0.56;
const MAX_LARGE_TITLE_LENGTH = 18;
/** A title may take two lines, and word wrapping leaves part of them empty. */
const USABLE_LINE_COUNT = 1.7;

interface TitleSpace {
  /** The width left by the header's buttons, divided by the font scale. */
  width: number;
  hasOverline: boolean;
}

/** Returns the largest text variant in which `title` fits with no word broken. */
export function chooseTitleVariant(
  title: string,
  { width, hasOverline }: TitleSpace,
): 'title' | 'heading' | 'bodyStrong' {
  const lineLength = Math.max(title.length / USABLE_LINE_COUNT, ...title.split(' ').map((word) => word.length));
  const maxFontSize = width / (lineLength * CHARACTER_WIDTH_EM);
  if (!hasOverline && title.length <= MAX_LARGE_TITLE_LENGTH && maxFontSize >= TEXT_SIZES.title[0]) return 'title';
  return maxFontSize >= TEXT_SIZES.heading[0] ? 'heading' : 'bodyStrong';
}
