/** Font sizes in points. `widthRatio` is the share of the window width that the amount may take. */
const MONEY_SIZES = {
  hero: { whole: 46, fraction: 26, label: 20, widthRatio: 0.72 },
  large: { whole: 32, fraction: 18, label: 15, widthRatio: 0.56 },
  medium: { whole: 20, fraction: 12, label: 12.5, widthRatio: 0.32 },
  body: { whole: 15, fraction: 11.5, label: 11.5, widthRatio: 0.38 },
  small: { whole: 13, fraction: 13, label: 13, widthRatio: 0.45 },
};

/** The share that an amount may take once its row is stacked. */
const STACKED_WIDTH_RATIO = 0.6;
const DIGIT_WIDTH_EM = 0.64;
const SEPARATOR_WIDTH_EM = 0.3;

export type MoneySize = keyof typeof MONEY_SIZES;
type MoneyParts<Value> = Record<'whole' | 'fraction' | 'label', Value>;

function estimateWidth(text: string, fontSize: number): number {
  const separatorCount = text.split(/[.,]/).length - 1;
  return fontSize * ((text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM);
}

/**
 * Returns the font sizes of `size`, reduced for a long amount so that it leaves room for the text beside it,
 * and the largest font scale at which the amount still fits.
 */
export function fitMoneyFontSizes(
  parts: MoneyParts<string>,
  size: MoneySize,
  layout: { windowWidth: number; isStacked: boolean },
): MoneyParts<number> & { maxFontScale: number } {
  const { whole, fraction, label, widthRatio } = MONEY_SIZES[size];
  const width =
    estimateWidth(parts.whole, whole) + estimateWidth(parts.fraction, fraction) + estimateWidth(parts.label, label);
  const maxWidth = layout.windowWidth * Math.max(widthRatio, layout.isStacked ? STACKED_WIDTH_RATIO : 0);
  const scale = Math.min(1, maxWidth / width);
  const maxFontScale = Math.max(1, maxWidth / width);
  return { whole: whole * scale, fraction: fraction * scale, label: label * scale, maxFontScale };
}
