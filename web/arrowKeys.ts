const OFFSET_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/**
 * Moves the focus within a radio group or tab list, and selects the radio that receives it.
 * Browsers do this for native radio inputs, but not for elements that only have the role.
 */
export function handleArrowKey(event: KeyboardEvent) {
  const offset = OFFSET_BY_KEY[event.key];
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  if (!offset || hasModifier || !(event.target instanceof HTMLElement)) {
    return;
  }
  const group = event.target.closest('[role=radiogroup], [role=tablist]');
  const options = [...(group?.querySelectorAll<HTMLElement>('[role=radio], [role=tab]') ?? [])];
  const index = options.indexOf(event.target);
  const nextOption = options.at((index + offset) % options.length);
  if (index === -1 || !nextOption) {
    return;
  }

  event.preventDefault();
  nextOption.focus();
  if (nextOption.role === 'radio') {
    nextOption.click();
  }
}
