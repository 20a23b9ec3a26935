/* Two rings over the content, so that one shows on any ground: a filled button, a chosen chip or a photo. */
[role]:not(input, textarea):focus-visible {
  outline-color: transparent;
}
[role]:not([role='main'], [role='none']):focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1;
  border-radius: inherit;
  box-shadow:
    inset 0 0 0 2px rgb(var(--heading)),
    inset 0 0 0 4px rgb(var(--card));
  pointer-events: none;
}
