/** Runs in the page. Lists the controls without a label, and text or controls past a side edge. */
export function findLayoutDefects(): string[] {
  const roles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider', 'menuitem'];
  const controlSelector = [
    'button, input, textarea, select',
    ...roles.map((role) => `[role="${role}"]`),
  ].join(', ');
  const textSelector = '[dir="auto"]';

  const isExposed = (element: HTMLElement) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    element.closest('[aria-hidden="true"]') === null;

  const getVisibleLabel = (element: HTMLElement) =>
    (element instanceof HTMLInputElement ? element.labels?.[0]?.innerText : undefined) ??
    element.innerText;

  // An icon is a private-use character, which is not a label.
  const getLabel = (element: HTMLElement) =>
    (element.ariaLabel ?? element.getAttribute('aria-labelledby') ?? getVisibleLabel(element))
      .replace(/[\uE000-\uF8FF]/g, '')
      .trim();

  const isInHorizontalList = (element: HTMLElement | null): boolean =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      isInHorizontalList(element.parentElement));

  // An element that is wholly outside the viewport is a hidden page of a carousel or a stack.
  const crossesSideEdge = (element: HTMLElement) => {
    const { left, right } = element.getBoundingClientRect();
    return [0, window.innerWidth].some((edge) => left < edge - 1 && right > edge + 1);
  };

  const findElements = (selector: string) =>
    Array.from(document.querySelectorAll<HTMLElement>(selector)).filter(isExposed);

  return [
    ...findElements(controlSelector)
      .filter((element) => getLabel(element) === '')
      .map((element) => `Control without a label: ${element.outerHTML.slice(0, 200)}`),
    ...findElements(`${controlSelector}, ${textSelector}`)
      .filter((element) => crossesSideEdge(element) && !isInHorizontalList(element))
      .map((element) => `Horizontal overflow: ${getLabel(element)}`),
  ];
}
