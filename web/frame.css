@font-face {
  font-family: 'BodoniModa-SemiBold';
  src: url('../assets/fonts/BodoniModa-SemiBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
}

html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 72px;
  overflow: hidden;
  background: light-dark(#faf6ef, #141210);
  color: light-dark(#1a1714, #f4eee4);
  font:
    16px/1.5 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    sans-serif;
}

main {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
}

#root * {
  scrollbar-width: none;
}

/* A field shows its focus with its own border. */
input,
textarea {
  outline: none;
}

.mark {
  margin: 0;
  background: light-dark(#1a1714, #2a2622);
  color: #f4eee4;
  font-size: 11px;
  line-height: 22px;
  text-align: center;
}

.mark b {
  margin-right: 6px;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

aside {
  display: none;
  width: 300px;
}

.name {
  margin: 0;
  font: 44px/1.1 'BodoniModa-SemiBold';
}

@media (min-width: 600px) {
  body {
    background: light-dark(#f0eadf, #0b0a09);
  }

  main {
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 8px solid light-dark(#1a1714, #2a2622);
    border-radius: 28px;
    background: light-dark(#faf6ef, #141210);
  }
}

@media (min-width: 900px) {
  aside {
    display: block;
  }
}
