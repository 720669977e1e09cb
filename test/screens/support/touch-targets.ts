/** Runs in the page. Describes each visible control that is less than 44 points wide or high. */
export function listSmallTargets(): string[] {
  const minSize = 44;
  const roles = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'slider'];
  const selector = ['input', ...roles.map((role) => `[role=${role}]`)].join();
  return [...document.querySelectorAll<HTMLElement>(`#root :is(${selector})`)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(
      (control) =>
        `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} × ${control.offsetHeight}`,
    );
}
