/* The page is painted before the app starts, so these repeat two tokens of src/theme/colors.ts. */
:root {
  color-scheme: light dark;
  --background: #f2f3f7;
  --accent: #2853bd;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0e14;
    --accent: #8aabff;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--background);
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
  flex-direction: column;
}

/* :where() has no specificity, so a component's own outline style overrides this one. */
:where(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

input {
  text-overflow: ellipsis;
}
