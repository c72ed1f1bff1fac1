/* Colours, corners and faces come from themeCss, which the server sends ahead of this. */

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  font:
    400 14px/21px Korean,
    Japanese,
    sans-serif;
  letter-spacing: -0.1px;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
p,
ul,
ol,
dl,
dd,
fieldset,
legend {
  margin: 0;
  padding: 0;
  border: 0;
  min-width: 0;
  list-style: none;
}
h1 {
  font-size: 26px;
  line-height: 34px;
  letter-spacing: -0.6px;
}
h2 {
  font-size: 16px;
  line-height: 22px;
  letter-spacing: -0.2px;
}
strong {
  font-weight: 600;
}
time {
  font-variant-numeric: tabular-nums;
}
a {
  color: inherit;
  text-underline-offset: 3px;
}
code {
  font-size: 12px;
}

:where(button, input, select, textarea) {
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

kbd {
  min-width: 20px;
  padding: 0 5px;
  border-radius: 5px;
  box-shadow: inset 0 0 0 1px color-mix(in srgb, currentColor 30%, transparent);
  font:
    600 11px/20px Korean,
    sans-serif;
  text-align: center;
  white-space: nowrap;
}

.statement {
  font-size: 22px;
  font-weight: 700;
  line-height: 31px;
  letter-spacing: -0.5px;
}
.muted {
  color: var(--muted);
}
.faint {
  color: var(--faint);
}
.caption {
  color: var(--faint);
  font-size: 13px;
  font-weight: 400;
  line-height: 18px;
}
.as-typed {
  white-space: pre-wrap;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.inline {
  display: flex;
  align-items: center;
  gap: 12px;
}
.inline.wrap {
  flex-wrap: wrap;
  gap: 4px 8px;
}
.inline.apart {
  justify-content: space-between;
}
.grow {
  flex: 1;
  min-width: 0;
}
span.grow {
  display: flex;
  flex-direction: column;
  gap: 2px;
}

.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
