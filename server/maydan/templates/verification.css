@font-face {
  font-family: Plex;
  src: url(/verify/fonts/IBMPlexSansArabic-Regular.ttf);
  font-display: swap;
}
@font-face {
  font-family: Plex;
  font-weight: 600;
  src: url(/verify/fonts/IBMPlexSansArabic-SemiBold.ttf);
  font-display: swap;
}
@font-face {
  font-family: Amiri;
  font-weight: 700;
  src: url(/verify/fonts/Amiri-Bold.ttf);
  font-display: swap;
}
@font-face {
  font-family: Playfair;
  font-weight: 700;
  src: url(/verify/fonts/PlayfairDisplay-Bold.ttf);
  font-display: swap;
}

:root {
  --background: #0b0a0c;
  --surface: #1b191c;
  --border: #332f35;
  --input-border: #736c75;
  --text: #f7f4f2;
  --secondary: #b3acb1;
  --primary: #ad1b3f;
  --emblem: #f58ba3;
  color-scheme: dark;
}
.success {
  color: #8fddaa;
  background: #14301f;
}
.warning {
  color: #f5c869;
  background: #382a0c;
}
.error {
  color: #ff9e94;
  background: #3f1715;
}
.info {
  color: #8fd8f2;
  background: #10303c;
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #faf7f5;
    --surface: #fff;
    --border: #e6dfdb;
    --input-border: #8c848a;
    --text: #1d1719;
    --secondary: #655d62;
    --primary: #8a1538;
    --emblem: #8a1538;
    color-scheme: light;
  }
  .success {
    color: #17592f;
    background: #dff3e5;
  }
  .warning {
    color: #6b4a00;
    background: #fcf0d2;
  }
  .error {
    color: #9b1c14;
    background: #fce3e0;
  }
  .info {
    color: #0a5570;
    background: #dcf1f9;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 30rem;
  margin: auto;
  padding: 20px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.6 Plex,
    sans-serif;
  overflow-wrap: anywhere;
}
svg {
  width: 48px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.2;
}
header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: 12px;
  align-items: center;
  color: var(--secondary);
  font-size: 0.875rem;
  line-height: 1.4;
}
header svg {
  color: var(--emblem);
}
main,
form {
  display: grid;
  gap: 16px;
  margin-top: 12px;
}
h1,
h2 {
  font:
    700 1.75rem/1.6 Amiri,
    serif;
  text-align: center;
}
h1 span,
h2 span {
  display: block;
  font:
    700 0.78em/1.3 Playfair,
    serif;
}
h2 {
  padding: 16px;
  background: linear-gradient(135deg, #a01a40, #5a0d24);
  color: #fff;
  font-size: 1.5rem;
}
.result {
  padding: 16px;
  border-radius: 8px;
  font-size: 1.125rem;
  font-weight: 600;
  text-align: center;
}
.result svg {
  display: block;
  margin: 0 auto 4px;
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
}
dl {
  padding: 0 16px;
}
dt,
dd,
label {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}
dt,
label {
  color: var(--secondary);
  font-size: 0.875rem;
}
dt {
  padding-top: 12px;
}
dd {
  padding-bottom: 12px;
  font-weight: 600;
}
dd:not(:last-child) {
  border-bottom: 1px solid var(--border);
}
dd bdi:only-child {
  margin: auto;
}
form {
  gap: 8px;
}
input,
button {
  width: 100%;
  min-height: 52px;
  border-radius: 8px;
  font: inherit;
  text-align: center;
}
input {
  border: 1px solid var(--input-border);
  background: var(--surface);
  color: inherit;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
input::placeholder {
  color: var(--secondary);
}
button {
  border: 0;
  background: var(--primary);
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
