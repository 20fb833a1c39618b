/* The palettes and type of the app's Light and Dark themes. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('../inter/Inter[opsz,wght].ttf');
}

:root {
  color-scheme: light dark;
  --background: #fafaf8;
  --surface: #ffffff;
  --surface-inset: #f2f2f0;
  --summary-surface: #111113;
  --outline: #e4e4e7;
  --text-primary: #0e0e0e;
  --text-secondary: #6b6b74;
  --on-primary: #fafafa;
  --brand: #e8380d;
  --success: #147a3a;
  --success-subtle: #e5f2ea;
  --danger: #be123c;
  --danger-subtle: #fce9ed;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0b0c;
    --surface: #151517;
    --surface-inset: #1f1f23;
    --summary-surface: #18181b;
    --outline: #27272a;
    --text-primary: #fafafa;
    --text-secondary: #a1a1aa;
    --on-primary: #0e0e0e;
    --brand: #f7663f;
    --success: #4ade80;
    --success-subtle: #192d21;
    --danger: #fb7185;
    --danger-subtle: #331e24;
  }
}

:is(.summary, .card:has(:checked)) {
  color-scheme: dark;
  --surface: var(--summary-surface);
  --surface-inset: #2a2a2e;
  --outline: #2a2a2e;
  --text-primary: #fafafa;
  --text-secondary: #a1a1aa;
  --on-primary: #0e0e0e;
  --brand: #ff8562;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font: 15px/1.4 Inter, system-ui, sans-serif;
  font-optical-sizing: none;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 38px;
  font-weight: 800;
  line-height: 1.1;
  letter-spacing: -0.035em;
}

h1 em {
  display: block;
  color: var(--brand);
  font-style: normal;
}

.heading {
  font-size: 20px;
  font-weight: 800;
  letter-spacing: -0.025em;
}

.overline {
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

small {
  font-size: 13px;
}

small,
.overline,
.introduction,
.secondary,
::placeholder {
  color: var(--text-secondary);
}

.success {
  --surface-inset: var(--success-subtle);
  color: var(--success);
}

.error {
  --surface-inset: var(--danger-subtle);
  color: var(--danger);
}
