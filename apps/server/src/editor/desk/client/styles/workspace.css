.workspace {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  min-height: 0;
  > .notice {
    padding-inline: 20px;
    border-radius: 0;
  }
}

.step-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 0 20px;
  padding: 0 20px;
  border-bottom: 1px solid var(--outline);

  h1 {
    overflow: hidden;
    font-size: 16px;
    letter-spacing: 0;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  nav {
    display: flex;
  }
  nav a {
    display: flex;
    align-items: center;
    gap: 6px;
    height: 52px;
    padding: 0 16px;
    outline-offset: -4px;
    color: var(--faint);
    font-size: 15px;
    font-weight: 600;
    text-decoration: none;
    white-space: nowrap;
  }
  nav a:hover {
    color: var(--ink);
  }
  nav a[aria-current='step'] {
    color: var(--ink);
    box-shadow: inset 0 -2px var(--ink);
  }
  .tag {
    padding: 1px 7px;
  }
  > :last-child {
    justify-self: end;
  }
}

.scrolling {
  position: relative;
  flex: 1;
  overflow-y: auto;
  outline-offset: -2px;
  scroll-padding: 25vh 0;
}

.split {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 440px;
  min-height: 0;
}
.main-pane {
  display: flex;
  flex-direction: column;
  min-height: 0;
}

.side-pane {
  padding: 20px 24px;
  overflow-y: auto;
  border-left: 1px solid var(--outline);
  > .empty {
    height: 100%;
  }
}

.key-guide {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 6px 22px;
  padding: 10px 20px;
  border-top: 1px solid var(--outline);
  color: var(--muted);
  font-size: 12px;

  div,
  dd {
    display: flex;
    align-items: center;
    gap: 3px;
  }
  dt {
    margin-right: 4px;
  }
}

.lines {
  counter-reset: line;

  &.scrolling {
    padding: 20px max(20px, 50% - 360px);
  }
  > li {
    display: flex;
    align-items: center;
    gap: 14px;
    counter-increment: line;
  }
  > li::before {
    content: counter(line);
    flex: none;
    width: 22px;
    color: var(--faint);
    font-size: 12px;
    text-align: right;
  }
}

.translations {
  li {
    padding: 4px 0;
  }
  li > * {
    flex: 1;
    font-size: 16px;
  }
}

@media (width < 900px) {
  .step-bar {
    grid-template-columns: 1fr auto;
    padding-top: 8px;
  }
  .step-bar nav {
    grid-area: 2 / span 2;
    overflow-x: auto;
  }
  .split {
    grid-template: minmax(0, 2fr) minmax(0, 3fr) / minmax(0, 1fr);
  }
  .side-pane {
    border-top: 1px solid var(--outline);
    border-left: 0;
  }
  .key-guide,
  .masthead .editor {
    display: none;
  }
}
