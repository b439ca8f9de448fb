/** Runs in the page. Describes each control under `root` that has no role, has no name, or is too small. */
export function findControlFaults(root: Element): string[] {
  const MIN_TARGET_PIXELS = 44;
  const ROLE_SELECTOR =
    'input, button, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch]';

  /** Seven calendar days of 44 px do not fit between the gutters of a 320 px screen, so only their height counts. */
  const isNarrowCalendarDay = (control: Element) =>
    innerWidth <= 320 && control.hasAttribute('aria-selected');

  function findFault(control: HTMLElement): string | null {
    if (!control.matches(ROLE_SELECTOR)) return 'has no role';
    if (!control.ariaLabel?.trim()) return 'has no name';
    // Unlike the bounding rectangle, the offset size ignores the scale of a press animation.
    const { offsetWidth: width, offsetHeight: height } = control;
    const isTooSmall =
      height < MIN_TARGET_PIXELS || (width < MIN_TARGET_PIXELS && !isNarrowCalendarDay(control));
    return isTooSmall ? `measures ${width} x ${height} px` : null;
  }

  // react-native-web makes every enabled Pressable focusable, whether or not it has a role.
  return [...root.querySelectorAll<HTMLElement>(`${ROLE_SELECTOR}, [tabindex="0"]`)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const fault = findFault(control);
      return fault ? [`Control "${control.ariaLabel ?? control.textContent}" ${fault}`] : [];
    });
}
