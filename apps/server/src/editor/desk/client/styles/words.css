.lyric-sheet > li {
  align-items: baseline;
  padding: 8px 0 10px;
}

.sung {
  margin-bottom: 4px;
  font-size: 22px;
  line-height: 30px;
  white-space: pre-wrap;

  /* The hairline under each word shows where the analyser divided the line. */
  button {
    margin: 2px 1.5px;
    padding: 14px 2px 0;
    border-bottom: 2px solid var(--outline);
    border-radius: 6px 6px 0 0;
  }
  button:hover {
    background: var(--quiet);
  }
  [data-concern='doubtful'] {
    border-bottom: 2px dotted var(--reward-ink);
    background: var(--reward-tint);
  }
  [data-concern='missing'] {
    border-color: var(--danger);
    background: var(--danger-tint);
  }
  [aria-current='true'] {
    border-radius: 6px;
    border-color: transparent;
    outline: 2px solid var(--action);
  }
}

rt {
  color: var(--muted);
  font-size: 11px;
  font-weight: 400;
}

.word-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 6px 12px;
  min-height: 52px;

  h2 {
    font-size: 30px;
    line-height: 38px;
  }
  rt {
    font-size: 13px;
  }
  p {
    margin-bottom: 6px;
  }
}

.options {
  max-height: 180px;
  overflow-y: auto;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);

  li + li {
    border-top: 1px solid var(--quiet);
  }
  button {
    display: flex;
    align-items: center;
    gap: 12px;
    width: 100%;
    padding: 6px 12px;
    outline-offset: -2px;
    text-align: left;
  }
  button:hover {
    background: var(--quiet);
  }
  button[aria-pressed='true'] {
    background: var(--action-tint);
  }
  .grow {
    gap: 0;
  }
  .caption {
    max-width: 35%;
  }
}

.scope {
  display: flex;
  gap: 8px;
  > fieldset {
    flex: 1;
  }
  > label {
    width: 124px;
  }
}

.cuts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 4px 2px;
  width: 100%;
  margin-top: 4px;
  font-size: 20px;

  button {
    width: 24px;
    height: 36px;
    border-radius: var(--radius-chip);
    background: var(--quiet);
    color: var(--faint);
    font-size: 14px;
    outline-offset: 0;
  }
  button:hover {
    background: var(--action-tint);
    color: var(--action);
  }
}

/* Each field is at least as wide as its text, so a long reading takes a row of its own. */
.spellings {
  display: flex;
  flex-wrap: wrap;
  gap: 10px 8px;

  .field {
    flex: auto;
    min-width: 96px;
  }
  input {
    field-sizing: content;
  }

  @supports not (field-sizing: content) {
    .field {
      flex-basis: 0;
    }
  }
}
