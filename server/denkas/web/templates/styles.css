@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("/fonts/Inter-Regular.woff2") format("woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url("/fonts/Inter-SemiBold.woff2") format("woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url("/fonts/Inter-Bold.woff2") format("woff2");
}

:root {
  color-scheme: light dark;
  --background: #faf6f5;
  --card: #ffffff;
  --fill: #f3eeed;
  --text: #1c1416;
  --muted: #6b6164;
  --primary: #b13239;
  --accent: #b13239;
  --success: #0b7550;
  --success-tint: #e1f4eb;
  --on-primary: #ffffff;
  --gold: #e6c078;
  --glass: rgb(255 255 255 / 14%);
  --gradient: linear-gradient(100deg, #b13239, #4d0812);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #151012;
    --card: #211a1c;
    --fill: #2c2426;
    --text: #f7f1f1;
    --muted: #b0a4a7;
    --primary: #c23b43;
    --accent: #f2949a;
    --success: #6bd6a8;
    --success-tint: #14322a;
    --gradient: linear-gradient(100deg, #6e1a21, #2a060b);
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.55 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--accent);
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 20px max(16px, 50% - 20rem) 48px;
  background: var(--gradient);
  color: var(--on-primary);
}

header a {
  padding: 11px 16px;
  border-radius: 14px;
  background: var(--glass);
  color: inherit;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.logo {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.6rem;
  font-weight: 700;
}

.logo svg {
  width: 32px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 3.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.logo path + path {
  stroke: var(--gold);
}

main {
  max-width: 42rem;
  margin: -28px auto 0;
  padding: 24px 16px;
  border-radius: 28px;
  background: var(--card);
}

h1 {
  margin: 0;
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

h2 {
  margin: 28px 0 0;
  font-size: 1.0625rem;
}

p,
ul {
  margin: 10px 0 0;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 6px;
}

.summary {
  margin-top: 16px;
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--fill);
}

.success {
  display: block;
  width: 64px;
  margin-bottom: 16px;
  border-radius: 50%;
  background: var(--success-tint);
  fill: none;
  stroke: var(--success);
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.identifier {
  display: inline-block;
}

.error {
  color: var(--accent);
  font-size: 0.875rem;
}

label {
  display: block;
  margin: 20px 0 6px;
  text-wrap: balance;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border-radius: 14px;
  font: inherit;
  /* iOS Safari zooms into a field whose text is smaller than 16px. */
  font-size: 1rem;
}

input {
  border: 1px solid var(--muted);
  background: var(--background);
  color: inherit;
}

input:focus {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

button {
  margin-top: 12px;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

button.secondary {
  background: var(--fill);
  color: var(--text);
}

button:active {
  opacity: 0.8;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 20px;
  text-underline-offset: 3px;
  padding: 16px;
  font-size: 0.875rem;
}

footer a {
  padding: 11px 0;
  color: var(--muted);
}
