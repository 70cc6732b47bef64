import { Dimensions, type TextProps } from 'react-native';

// react-native-web gives each `Text` and `TextInput` this attribute, except for a nested `Text`.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] *';
const STYLE = `${TEXT_SELECTOR} {
  font-size: calc(var(--scaled-font-size) * var(--fit-ratio, 1)) !important;
  line-height: var(--scaled-line-height) !important;
}`;

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'adjustsFontSizeToFit'>;

interface Fiber {
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

/** react-native-web does not forward these props to the DOM. A nested text inherits them, as it does on a phone. */
function findScalingProps(element: HTMLElement): ScalingProps {
  let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as Fiber | null;
  for (; fiber; fiber = fiber.return) {
    const props = fiber.memoizedProps;
    if (props?.maxFontSizeMultiplier !== undefined || props?.allowFontScaling === false) return props;
  }
  return {};
}

function scaleLength(length: string, scale: number): string {
  return length === 'normal' ? length : `${parseFloat(length) * scale}px`;
}

function scaleTextElements(styleElement: HTMLStyleElement, fontScale: number): void {
  styleElement.disabled = true;
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, props: findScalingProps(element) };
  });
  for (const { element, fontSize, lineHeight, props } of texts) {
    const scale = props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, scale));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, scale));
    element.style.removeProperty('--fit-ratio');
  }
  styleElement.disabled = false;
  for (const { element, props } of texts) {
    if (!props.adjustsFontSizeToFit || element.scrollWidth <= element.clientWidth) continue;
    element.style.setProperty('--fit-ratio', String((element.clientWidth - 1) / element.scrollWidth));
  }
}

function affectsText({ type, target }: MutationRecord): boolean {
  return type !== 'attributes' || (target instanceof Element && target.matches(TEXT_SELECTOR));
}

/** Imitates the phone's text size setting, which react-native-web does not have. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  const styleElement = document.head.appendChild(document.createElement('style'));
  styleElement.textContent = STYLE;
  const observer = new MutationObserver((records) => {
    if (!records.some(affectsText)) return;
    scaleTextElements(styleElement, fontScale);
    observer.takeRecords();
  });
  observer.observe(document.body, { subtree: true, childList: true, characterData: true, attributeFilter: ['style'] });
}
