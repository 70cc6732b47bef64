/** Font sizes in points. `widthRatio` is the share of the window width that the amount may take. */
const MONEY_SIZES = {
  hero: { whole: 46, fraction: 26, label: 20, widthRatio: 0.72 },
  large: { whole: 32, fraction: 18, label: 15, widthRatio: 0.56 },
  medium: { whole: 20, fraction: 12, label: 12.5, widthRatio: 0.32 },
  body: { whole: 15, fraction: 11.5, label: 11.5, widthRatio: 0.38 },
  small: { whole: 13, fraction: 13, label: 13, widthRatio: 0.45 },
};

const DIGIT_WIDTH_EM = 0.64;
const SEPARATOR_WIDTH_EM = 0.3;

export type MoneySize = keyof typeof MONEY_SIZES;
export type MoneyParts<Value> = Record<'whole' | 'fraction' | 'label', Value>;

function estimateWidth(text: string, fontSize: number): number {
  const separatorCount = text.split(/[.,]/).length - 1;
  return fontSize * ((text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM);
}

/** Returns the font sizes of `size`, reduced for a long amount so that it leaves room for the text beside it. */
export function fitMoneyFontSizes(parts: MoneyParts<string>, size: MoneySize, windowWidth: number): MoneyParts<number> {
  const { whole, fraction, label, widthRatio } = MONEY_SIZES[size];
  const width =
    estimateWidth(parts.whole, whole) + estimateWidth(parts.fraction, fraction) + estimateWidth(parts.label, label);
  const scale = Math.min(1, (windowWidth * widthRatio) / width);
  return { whole: whole * scale, fraction: fraction * scale, label: label * scale };
}
