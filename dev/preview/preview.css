/* Inter stands in for the phone's system font. */
* {
  font-family: 'Inter Variable', sans-serif !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/*
 * A covered screen keeps its layout on a phone. The web stack gives it `display: none`, in which a
 * list measures each row as 0 points high and mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone draws neither scrollbars that take space nor a focus ring around a field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* React Native's default, which react-native-svg does not set on the web. */
svg {
  flex-shrink: 0;
}

/* react-native-web draws a small switch with a teal thumb. This gives it the shape of a phone's. */
[data-switch] {
  width: 51px !important;
  height: 31px !important;

  > :first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    inset: 2px auto auto 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: #fff !important;
  }

  &[data-switch='on'] > :nth-child(2) {
    left: 22px;
  }
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#d9dce3, #2b2e36);
  }

  /* The transform makes the body the containing block of modals, which use position: fixed. */
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 24px;
    background: Canvas;
    box-shadow:
      0 0 0 8px #000,
      0 24px 64px #0006;
    transform: translateZ(0);
  }

  /* Safe-area insets are measured from the window's edges, on an element padded with env(). */
  body > [style*='safe-area-inset'] {
    padding-block: calc(max(24px, (100vh - 844px) / 2) + 20px) !important;
  }
}

.preview-notice {
  position: fixed;
  inset: auto 16px 96px;
  z-index: 10000;
  padding: 12px 16px;
  border-radius: 12px;
  background: #333;
  color: #fff;
  font-size: 13px;
  white-space: pre-line;
  pointer-events: none;
}
