/* main.ts sets the colour variables from the app's light theme. */
@import './controls.css';
@import './layout.css';

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  --shadow: 0 4px 16px color-mix(in srgb, var(--text) 9%, transparent);
  background: var(--background);
  color: var(--text);
  font:
    15px / 1.35 Inter,
    sans-serif;
}

h1 {
  font-size: 18px;
}

h2,
h3 {
  font-size: 16px;
}

small,
.secondary {
  color: var(--textSecondary);
  font-weight: 400;
}

small {
  font-size: 13px;
}

code {
  font-family: inherit;
  font-variant-numeric: tabular-nums slashed-zero;
  font-weight: 700;
  letter-spacing: 0.05em;
}
