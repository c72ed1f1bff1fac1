.button {
  --fill: var(--quiet);
  --label: var(--ink);
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 44px;
  padding: 0 18px;
  border-radius: var(--radius-control);
  background: var(--fill);
  color: var(--label);
  font-size: 15px;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  transition: scale 90ms;

  &:hover {
    background: color-mix(in srgb, var(--fill), var(--ink) 7%);
  }
  &:active {
    scale: 0.97;
  }
  &:has(:focus-visible) {
    outline: 2px solid var(--action);
    outline-offset: 2px;
  }
  &.filled {
    --fill: var(--action);
    --label: var(--action-label);
  }
  &.danger {
    --fill: var(--danger);
    --label: var(--action-label);
  }
  &.text {
    --fill: transparent;
    --label: var(--muted);
  }
  &.small {
    height: 34px;
    padding: 0 12px;
    border-radius: var(--radius-chip);
    font-size: 13px;
  }
  &.small .icon {
    width: 14px;
    height: 14px;
  }
  &:disabled {
    background: var(--quiet);
    color: color-mix(in srgb, var(--faint) 60%, var(--quiet));
    scale: 1;
    cursor: default;
  }

  /* The spinner waits a moment, so that a quick answer causes no flicker. */
  &[aria-busy='true'] {
    animation: hide-label 0s 150ms forwards;

    &::after {
      content: '';
      position: absolute;
      width: 14px;
      height: 14px;
      opacity: 0;
      border: 2px solid var(--label);
      border-right-color: transparent;
      border-radius: 50%;
      animation: spin 700ms 150ms linear infinite;
    }
  }
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  > .button {
    flex: 1;
  }
}

@keyframes hide-label {
  to {
    color: transparent;
  }
}
@keyframes spin {
  from {
    opacity: 1;
  }
  to {
    opacity: 1;
    rotate: 1turn;
  }
}
