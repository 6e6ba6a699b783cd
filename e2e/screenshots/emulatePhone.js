/** Gives the page a status bar and a home indicator of the given heights, in points. */
export async function emulateSafeArea(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * Scales the rendered text as a phone's font size setting does. A browser has no such setting, so
 * this reads `allowFontScaling` and `maxFontSizeMultiplier` from the React tree of each text.
 */
export function emulateFontScale(page, fontScale) {
  return page.evaluate((scale) => {
    const getMaxScale = (element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      let fiber = element[fiberKey].return;
      while (typeof fiber.type !== 'string') {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
        fiber = fiber.return;
      }
      const parentText = element.parentElement.closest('[dir="auto"]');
      return parentText ? getMaxScale(parentText) : scale;
    };

    const texts = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input')];
    const metrics = texts.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, factor: Math.min(scale, getMaxScale(element)) };
    });
    for (const { element, fontSize, lineHeight, factor } of metrics) {
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }, fontScale);
}
