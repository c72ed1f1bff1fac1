.masthead {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 28px;
  min-height: 52px;
  padding: 8px 20px;
  border-bottom: 1px solid var(--outline);

  a {
    text-decoration: none;
    white-space: nowrap;
  }
  nav {
    display: flex;
    flex: 1;
    gap: 2px;
  }
  nav a {
    padding: 6px 12px;
    border-radius: var(--radius-chip);
    color: var(--muted);
    font-weight: 600;
  }
  nav a:is(:hover, [aria-current='page']) {
    background: var(--quiet);
    color: var(--ink);
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 9px;
  font-size: 16px;
  font-weight: 700;
  letter-spacing: -0.4px;
}
.logo {
  width: 26px;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 24px;
  width: min(880px, 100%);
  margin: 0 auto;
  padding: 40px 20px 64px;

  > section {
    margin-top: 12px;
  }
  > section > h2 {
    padding-bottom: 10px;
    border-bottom: 1px solid var(--outline);
  }
  > section > h2 ~ :is(p, .inline) {
    margin-top: 14px;
  }
  :is(h1, .statement) + p {
    margin-top: 4px;
  }
}

.sign-in {
  width: min(400px, 100%);
  margin: 18vh auto 0;
  padding: 20px;

  .logo {
    width: 52px;
    margin-bottom: 16px;
  }
  form {
    margin-top: 32px;
  }
  input.code {
    font-size: 22px;
    font-weight: 600;
    letter-spacing: 10px;
    text-align: center;
  }
}

.rows > li + li {
  border-top: 1px solid var(--quiet);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 0;
  text-decoration: none;

  strong {
    font-size: 15px;
  }
  > .icon {
    color: var(--faint);
  }
  &.summary {
    padding: 16px;
    border: 1px solid var(--outline);
    border-radius: var(--radius-card);
  }
  &.finding {
    min-height: 48px;
  }
  &.finding .tag {
    width: 60px;
  }
}

a.row {
  margin: 0 -12px;
  padding-inline: 12px;
  border-radius: var(--radius-control);
  &:hover {
    background: color-mix(in srgb, var(--quiet) 60%, var(--page));
  }
}

strong.headword {
  font-size: 17px;
}
.trailing {
  text-align: right;
}
.figure {
  margin: 0 8px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.artwork {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  aspect-ratio: 1;
  border-radius: var(--radius-chip);
  background: var(--quiet);
  color: var(--faint);
}

.song-heading {
  gap: 20px;
  .artwork {
    width: 96px;
    border-radius: var(--radius-card);
  }
  .artwork .icon {
    width: 32px;
    height: 32px;
  }
}

.list-upload,
.list-tools {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
  > :last-child {
    margin-left: auto;
  }
  .choices label {
    padding: 0 18px;
  }
}

.releases {
  width: 100%;
  border-collapse: collapse;

  th {
    border-bottom: 1px solid var(--outline);
    color: var(--muted);
    font-size: 13px;
    font-weight: 600;
    text-align: left;
  }
  th,
  td {
    padding: 10px 8px;
  }
  td {
    border-bottom: 1px solid var(--quiet);
  }
  th,
  td.caption {
    white-space: nowrap;
  }
  th:nth-child(3) {
    width: 44%;
  }
  th:last-child {
    width: 30%;
  }
  td select {
    min-height: 34px;
    padding-block: 0;
    border-radius: var(--radius-chip);
    font-size: 13px;
  }
}
