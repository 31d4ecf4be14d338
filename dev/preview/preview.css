html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #8a909c;
}

#app {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: clip;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0b0c0f;
  border-radius: 34px;
  background: #0b0c0f;
}
#app input,
#app textarea {
  outline: none;
}

/* FlashList measures a height of 0 under display: none and then mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab stays laid out behind the active one. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* A browser scrolls an overflow: hidden box to reveal a focused child, which displaces a sheet. */
[role='dialog'] > div > div {
  overflow: clip !important;
}

#controls details {
  width: 280px;
  padding: 16px;
  border-radius: 12px;
  background: #fff;
  color: #16181d;
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}
#controls summary {
  font-family: Inter-Bold;
  cursor: pointer;
}
#controls fieldset {
  display: grid;
  gap: 8px;
  margin: 16px 0 0;
  padding: 0;
  border: 0;
  min-width: 0;
}
#controls legend {
  padding: 0 0 8px;
  font-family: Inter-SemiBold;
}
#controls label {
  display: flex;
  align-items: center;
  gap: 8px;
}
#controls button,
#controls select,
#controls input[type='text'] {
  min-width: 0;
  padding: 8px;
  border: 1px solid #b4bac4;
  border-radius: 8px;
  background: #f4f5f7;
  font: inherit;
}
#controls input[type='file'] {
  min-width: 0;
}
#controls label:has(input[type='file']) {
  display: grid;
}
#controls [role='alert'] {
  margin: 0;
  color: #c62828;
}

@media (max-width: 759px) {
  #app {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  #controls {
    position: fixed;
    top: 30%;
    right: 0;
    z-index: 1;
  }
  #controls details {
    border-radius: 12px 0 0 12px;
    box-shadow: 0 4px 24px #0006;
  }
  #controls details[open] {
    position: fixed;
    top: 16px;
    right: 0;
    max-height: 85vh;
    overflow: auto;
  }
  #controls details:not([open]) {
    width: auto;
    padding: 0;
    background: #8a909c99;
    box-shadow: none;
  }
  #controls details:not([open]) summary {
    width: 8px;
    height: 56px;
    font-size: 0;
    list-style: none;
  }
}
