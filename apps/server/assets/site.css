@font-face {
  font-family: 'DM Sans';
  font-weight: 400;
  font-display: swap;
  src: url(DMSans_400Regular.ttf);
}
@font-face {
  font-family: 'DM Sans';
  font-weight: 700;
  font-display: swap;
  src: url(DMSans_700Bold.ttf);
}

/* The colours are those of the app's theme. */
:root {
  color-scheme: light dark;
  --brand: #ff8a5c;
  --sky-top: #06292f;
  --sky-bottom: #12766a;
  --page: #f2f4f5;
  --card: #ffffff;
  --field: #e8eced;
  --divider: #e1e6e8;
  --main: #12191c;
  --secondary: #46535a;
  --subtle: #5f6b70;
  --primary: #0b6b61;
  --primary-tint: #ddf1ec;
  --on-primary: #ffffff;
  --error: #be2230;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1012;
    --card: #161d20;
    --field: #212a2e;
    --divider: #273136;
    --main: #f3f6f7;
    --secondary: #b6c2c7;
    --subtle: #93a1a7;
    --primary: #4fd1bc;
    --primary-tint: #113833;
    --on-primary: #04231f;
    --error: #ff8a93;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  padding: 0 16px;
  background: linear-gradient(var(--sky-top), var(--sky-bottom)) top / 100% 200px no-repeat
    var(--page);
  color: var(--secondary);
  font:
    1rem / 1.5 'DM Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body > * {
  max-width: 680px;
  margin: 0 auto;
}

main {
  padding: clamp(20px, 5vw, 40px);
  border-radius: 28px;
  background: var(--card);
  box-shadow: 0 4px 24px #00000014;
}

footer {
  padding: 16px 0 32px;
  color: var(--subtle);
  font-size: 0.875rem;
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 12px 8px;
  color: inherit;
}

h1,
h2,
strong,
label {
  color: var(--main);
}

h1 {
  margin: 0 0 8px;
  font-size: 1.75rem;
  line-height: 1.18;
  letter-spacing: -0.5px;
}

h2 {
  margin: 28px 0 8px;
  font-size: 1.125rem;
}

p,
ul {
  margin: 0 0 12px;
}

ul {
  padding-left: 20px;
}

li {
  margin-bottom: 8px;
}

a,
li::marker {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

label {
  display: block;
  margin: 20px 0 6px;
  font-size: 0.875rem;
  font-weight: 700;
}

input,
.button {
  width: 100%;
  padding: 14px;
  border: 0;
  border-radius: 14px;
  font: inherit;
}

input {
  background: var(--field);
  color: var(--main);
}

input:focus-visible {
  outline-offset: -2px;
}

input[aria-invalid='true'] {
  outline-color: var(--error);
  box-shadow: inset 0 0 0 1.5px var(--error);
}

.button {
  display: block;
  margin-top: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.85;
}

.button.destructive {
  background: var(--error);
  color: var(--card);
}

.button.text {
  margin-top: 4px;
  background: none;
  color: var(--primary);
}

.wordmark {
  padding: 28px 4px;
  color: white;
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: -0.4px;
}

.wordmark span {
  color: var(--brand);
}

.meta,
.error {
  margin-top: 6px;
  font-size: 0.875rem;
}

.meta {
  color: var(--subtle);
}

.error {
  color: var(--error);
}

.notice {
  margin: 16px 0;
  padding: 16px;
  border-radius: 14px;
  background: var(--primary-tint);
  color: var(--main);
}

.rows {
  margin: 16px 0 0;
  padding: 0 16px;
  border-radius: 20px;
  background: var(--page);
  font-size: 0.875rem;
  list-style: none;
}

.rows li {
  margin: 0;
  padding: 12px 0;
}

.rows li + li {
  border-top: 1px solid var(--divider);
}

.rows strong {
  display: block;
  font-size: 1rem;
}

.cover {
  display: block;
  width: 100%;
  margin-bottom: 20px;
  border-radius: 20px;
  aspect-ratio: 3 / 2;
  background: var(--primary-tint);
  object-fit: cover;
}

.monogram {
  display: grid;
  width: 72px;
  height: 72px;
  margin-bottom: 16px;
  border-radius: 20px;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 2rem;
  font-weight: 700;
  place-items: center;
}

.overline {
  margin-bottom: 4px;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 700;
}

.highlight {
  color: var(--main);
  font-size: 1.125rem;
  font-weight: 700;
}

.description {
  margin-top: 20px;
  white-space: pre-line;
}

.hours {
  display: grid;
  margin: 4px 0 0;
  gap: 4px 12px;
  grid-template-columns: max-content 1fr;
}

.hours dd {
  margin: 0;
  text-align: right;
  white-space: pre-line;
}

.source {
  margin: 16px 0 0;
}
