input:not([type='checkbox'], [type='radio'], [type='file']),
select,
textarea {
  display: block;
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--surface);
  font-size: 15px;
  line-height: 20px;

  &:focus {
    border-color: var(--action);
    outline: 1px solid var(--action);
    outline-offset: 0;
  }
  &[aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
  &::placeholder {
    color: var(--faint);
    font-family: Korean, sans-serif;
  }
}

select {
  padding-right: 30px;
  background:
    linear-gradient(45deg, transparent 50%, var(--faint) 50%) right 17px center / 5px 5px no-repeat,
    linear-gradient(135deg, var(--faint) 50%, transparent 50%) right 12px center / 5px 5px no-repeat
      var(--surface);
  text-overflow: ellipsis;
  appearance: none;
}

.field textarea[rows] {
  padding: 12px 14px;
  line-height: 24px;
  resize: vertical;
}
input[type='checkbox'] {
  display: block;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--action);
}

.field {
  display: block;
  min-width: 0;
  > :first-child {
    display: block;
    margin-bottom: 6px;
    color: var(--muted);
    font-size: 13px;
    font-weight: 600;
    line-height: 18px;
  }
  > :is(p, ul):not(:empty) {
    margin-top: 6px;
  }
}

.check {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 10px;
  font-weight: 600;
  cursor: pointer;
}

.choices {
  display: flex;
  height: 44px;
  padding: 4px;
  border-radius: var(--radius-control);
  background: var(--quiet);

  label {
    position: relative;
    display: grid;
    flex: auto;
    place-items: center;
    padding: 0 10px;
    border-radius: var(--radius-chip);
    color: var(--muted);
    font-weight: 600;
    white-space: nowrap;
  }
  label:has(:checked) {
    background: var(--page);
    color: var(--ink);
    box-shadow: 0 1px 6px #0b12200d;

    @media (prefers-color-scheme: dark) {
      background: var(--outline);
    }
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    border-radius: inherit;
    appearance: none;
    outline-offset: 0;
    cursor: pointer;
  }
}

.search-box {
  position: relative;
  .icon {
    position: absolute;
    top: 13px;
    left: 14px;
    color: var(--faint);
  }
  input[type='search'] {
    padding-left: 40px;
  }
}

.aliases {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  .tag {
    min-height: 28px;
    flex-shrink: 1;
    font-size: 13px;
    white-space: normal;
  }
  .tag button {
    display: grid;
    flex: none;
    place-items: center;
    width: 24px;
    height: 24px;
    margin-right: -6px;
    border-radius: 50%;
  }
  .icon {
    width: 12px;
    height: 12px;
  }
}

.pairs {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: 24px 20px;
}
