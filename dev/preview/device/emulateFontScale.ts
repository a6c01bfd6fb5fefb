import { Dimensions, type TextProps } from 'react-native';

// react-native-web gives a dir attribute to every top-level Text and TextInput.
const TEXT_SELECTOR = '[dir]';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

/**
 * react-native-web drops allowFontScaling and maxFontSizeMultiplier, so they
 * are read from the components that rendered the element.
 */
function getMaxScale(element: HTMLElement): number {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  let fiber = hostFiber?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const scale = Math.min(fontScale, getMaxScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  if (lineHeight !== 'normal') {
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Approximates the system's text size setting, which a browser page does not have. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      TEXT_SELECTOR,
    )) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        scaleText(element, fontScale);
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
