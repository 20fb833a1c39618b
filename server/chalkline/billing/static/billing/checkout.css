body,
main,
fieldset,
footer,
.order,
.card,
.details,
.benefits {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

body {
  max-width: 460px;
  min-height: min(100dvh, 900px);
  margin: 0 auto;
  padding: 16px 20px 24px;
}

header,
.row,
.field {
  display: flex;
  align-items: center;
  gap: 10px;
}

main,
.order,
header .heading,
.row > :first-child {
  flex: 1 0 auto;
}

fieldset {
  padding: 0;
  border: 0;
}

footer {
  margin-top: auto;
  padding-top: 10px;
  text-align: center;
}

h1 {
  margin-top: 8px;
}

.introduction {
  margin-bottom: 8px;
}

.banner {
  padding: 14px;
  border-radius: 20px;
  background: var(--surface-inset);
  font-size: 13px;
  font-weight: 600;
}

.card {
  gap: 14px;
  padding: 18px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--surface);
  color: var(--text-primary);
}

.card input {
  width: 22px;
  height: 22px;
  accent-color: var(--brand);
}

.card:not(:has(:checked)) .details {
  display: none;
}

.benefits {
  font-weight: 500;
}

.benefits > ::before {
  content: '';
  display: inline-block;
  width: 5px;
  height: 10px;
  margin: 0 14px 1px 4px;
  border: solid var(--brand);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

.total {
  margin-top: 4px;
  padding-top: 14px;
  border-top: 1px solid var(--outline);
}

.field {
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
}

.field:focus-within {
  border-color: var(--text-primary);
}

.field:has([aria-invalid='true']) {
  border-color: var(--danger);
}

.field input,
.button,
.text-button {
  border: 0;
  background: none;
  color: var(--text-primary);
  font: inherit;
}

.field input {
  flex: 1;
  min-width: 0;
  min-height: 52px;
  outline: 0;
  /* iOS zooms into a field whose text is smaller. */
  font-size: 16px;
}

.button,
.text-button {
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  font-weight: 700;
  text-decoration: none;
}

.button {
  width: 100%;
  min-height: 54px;
  border-radius: 16px;
  background: var(--surface-inset);
  font-size: 16px;
}

.button.primary {
  background: var(--text-primary);
  color: var(--on-primary);
}

:is(.button, .text-button, label) {
  cursor: pointer;
}

:is(.button, .text-button, label):active {
  opacity: 0.65;
}
