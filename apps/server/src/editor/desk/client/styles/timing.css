.cue-sheet {
  /* The selected line shows where the keyboard is. */
  outline: 0;

  li {
    min-height: 46px;
    padding: 6px 8px;
    border-radius: var(--radius-control);
    cursor: pointer;
  }
  li:hover {
    background: var(--quiet);
  }
  li[aria-current='true'] {
    background: var(--action-tint);
    box-shadow: inset 0 0 0 1px var(--action);
  }
  li[data-sung='true'] p {
    color: var(--action);
    font-weight: 700;
  }
  time {
    width: 54px;
    text-align: center;
    color: var(--muted);
    font-weight: 600;
    white-space: nowrap;
  }
  p {
    font-size: 17px;
    line-height: 24px;
  }
  .button {
    --fill: var(--page);
  }
  .button + .button {
    margin-left: -10px;
  }
}

.screen {
  display: grid;
  flex: none;
  aspect-ratio: 16 / 9;
  min-height: 200px;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--quiet);

  > div {
    outline: 0;
  }
  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
  .button {
    --fill: var(--page);
  }
}

.shift {
  margin-top: 6px;
  padding-top: 18px;
  border-top: 1px solid var(--outline);
}
