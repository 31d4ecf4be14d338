@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Inter-Bold.woff2');
}

/* The app's palettes, from src/theme/palettes.ts. */
:root {
  --background: #f4f5f7;
  --surface: #ffffff;
  --surface-variant: #e9ecf0;
  --selected-segment: #ffffff;
  --on-surface: #16181d;
  --on-surface-variant: #5f6672;
  --primary: #1268bb;
  --on-primary: #ffffff;
  --primary-container: #e1effc;
  --error: #c62828;
  --on-error: #ffffff;
  --warning: #9a5b00;
  --warning-container: #fff1d6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111317;
    --surface: #1c1f25;
    --surface-variant: #292d35;
    --selected-segment: #414753;
    --on-surface: #f2f4f7;
    --on-surface-variant: #a0a7b4;
    --primary: #5ab0f7;
    --on-primary: #06233f;
    --primary-container: #17324b;
    --error: #ff8a80;
    --on-error: #3b0906;
    --warning: #ffc266;
    --warning-container: #3a2c12;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--on-surface);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.narrow {
  max-width: 560px;
}
.wide {
  max-width: 1200px;
}
main {
  flex: 1;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.1875rem;
  line-height: 1.3;
}
strong {
  color: var(--on-surface);
  font-weight: 600;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-underline-offset: 3px;
}
input,
button {
  border: 0;
  color: inherit;
  font: inherit;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.muted {
  color: var(--on-surface-variant);
}
.small {
  font-size: 0.8125rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 20px 0;
  font-size: 1.0625rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}
.mark {
  fill: var(--primary);
}
.mark-small {
  height: 28px;
}
.mark-large {
  height: 88px;
  margin-bottom: 16px;
}

.panel {
  padding: 24px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 2px rgb(0 0 0 / 6%);
}
.panel h1 {
  font-size: 1.5rem;
}
.stack {
  display: grid;
  gap: 16px;
}
.notice {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 56px 24px;
  text-align: center;
  text-wrap: balance;
}
.notice .button {
  margin-top: 16px;
}
.warning {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warning-container);
  color: var(--warning);
}
.prose h2 {
  margin-top: 24px;
}
.prose :is(p, li) {
  margin-top: 8px;
}
.prose ul {
  padding-left: 20px;
}

.field {
  display: grid;
  gap: 6px;
}
.field span {
  font-size: 0.8125rem;
  font-weight: 600;
}

/* Below 16px, iOS zooms in on a focused field. */
.field input,
.search input {
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border-radius: 12px;
  background: var(--surface-variant);
  font-size: 1rem;
}

::placeholder {
  color: var(--on-surface-variant);
}
.field [aria-invalid] {
  box-shadow: inset 0 0 0 2px var(--error);
}
.field-error {
  margin-top: -8px;
  color: var(--error);
  font-size: 0.8125rem;
}

.button {
  display: inline-grid;
  place-items: center;
  min-height: 48px;
  padding: 0 20px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.96);
}
.button:active {
  filter: brightness(0.88);
}
.button-tonal {
  background: var(--primary-container);
  color: var(--primary);
}
.button-destructive {
  background: var(--error);
  color: var(--on-error);
}

footer {
  padding: 32px 0 24px;
  color: var(--on-surface-variant);
  font-size: 0.75rem;
}
footer nav {
  display: flex;
  gap: 24px;
  font-size: 0.8125rem;
}
footer a {
  display: grid;
  align-items: center;
  min-height: 44px;
  text-decoration: none;
}
