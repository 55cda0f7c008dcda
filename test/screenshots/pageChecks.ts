// A dotted or camel-case identifier, or a placeholder that was not interpolated.
const RAW_KEY_PATTERN = /^(?!example\.)[a-z]+([A-Z]\w*|(\.\w+)+)+$|\{\{/;

/** Returns the texts and labels that look like translation keys. */
export async function listRawTranslationKeys(page) {
  const texts = await page.evaluate(() => [
    ...document.title.split(' · '),
    ...[...document.querySelectorAll('body *')].flatMap(element => [
      element.firstChild?.nodeValue,
      element.getAttribute('aria-label'),
      element.getAttribute('placeholder'),
    ]),
  ]);
  return texts.filter(text => text && RAW_KEY_PATTERN.test(text));
}

/**
 * Returns the texts and controls that extend past the viewport outside a horizontal scroll view.
 * The document's scrollWidth would miss them, because every screen clips its content.
 */
export function listOverflowingElements(page) {
  return page.evaluate(() => {
    const scrollsHorizontally = element =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsHorizontally(element.parentElement));

    return [...document.querySelectorAll('[dir], button, input, textarea')]
      .filter(element => element.getBoundingClientRect().right > window.innerWidth + 1)
      .filter(element => !scrollsHorizontally(element.parentElement))
      .map(element => element.getAttribute('aria-label') ?? element.textContent);
  });
}
