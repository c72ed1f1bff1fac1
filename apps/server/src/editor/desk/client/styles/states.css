[data-tone='done'] {
  --tint: var(--action-tint);
  --tone: var(--action);
}
[data-tone='caution'] {
  --tint: var(--reward-tint);
  --tone: var(--reward-ink);
}
[data-tone='danger'] {
  --tint: var(--danger-tint);
  --tone: var(--danger);
}

.tag {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  padding: 2px 9px;
  border-radius: 14px;
  background: var(--tint, var(--quiet));
  color: var(--tone, var(--muted));
  font:
    600 12px/18px Korean,
    Japanese,
    sans-serif;
  white-space: nowrap;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: color-mix(in srgb, var(--tint) 70%, var(--page));

  > .icon {
    height: 21px;
    color: var(--tone);
  }
  &:has(ul) > .icon {
    align-self: start;
  }
  > a {
    font-weight: 600;
  }
  ul {
    margin-top: 4px;
  }
  .button {
    --fill: var(--page);
  }
}

.problem {
  color: var(--danger);
  font-size: 13px;
  line-height: 18px;
}

.empty {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 10px;
  padding: 28px 20px;
  color: var(--muted);
  text-align: center;
  text-wrap: balance;

  > .icon {
    width: 28px;
    height: 28px;
    color: var(--faint);
    stroke-width: 1.5;
  }
  strong {
    color: var(--ink);
    font-size: 16px;
  }
}

.placeholder {
  height: 128px;
  background: repeating-linear-gradient(
    transparent 0 8px,
    var(--quiet) 8px 56px,
    transparent 56px 64px
  );
  opacity: 0.7;
  animation: appear 200ms 150ms backwards;
}

dialog {
  width: 460px;
  padding: 24px;
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--surface);
  color: inherit;
  box-shadow: 0 14px 36px #0b122024;

  &::backdrop {
    background: #0000008c;
  }
  h2 {
    font-size: 19px;
    line-height: 26px;
  }
  footer {
    display: grid;
    grid-template-columns: 1fr 2fr;
    gap: 8px;
    margin-top: 8px;
  }
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
