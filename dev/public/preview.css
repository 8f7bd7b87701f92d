:root {
  --top-inset: 47px;
  --bottom-inset: 34px;
  color-scheme: light dark;
  font-family: system-ui, sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* iOS draws neither scroll bar tracks nor focus rings on text fields. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input,
textarea {
  outline: none;
}

/* A multiline field grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A desktop browser reports zero insets. This gives an iPhone's to any element that reads them. */
[style*='env(safe-area-inset-top)'] {
  padding-top: var(--top-inset) !important;
  padding-bottom: var(--bottom-inset) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--top-inset);
  padding: 4px 28px 0 40px;
  box-sizing: border-box;
  display: flex;
  align-items: center;
  gap: 6px;
  color: white;
  font-size: 16px;
  font-weight: 600;
  text-size-adjust: none;
}

.status-bar::before {
  content: '9:41';
  flex: 1;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.phone-frame-page {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#dcdde2, #1c1d22);
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0b0c0f;
  border-radius: 56px;
  background: Canvas;
  box-shadow:
    0 0 0 1.5px #55575f,
    0 24px 60px rgb(0 0 0 / 30%);
}

.dev-menu {
  width: 220px;
  padding: 16px;
  display: grid;
  gap: 8px;
  border-radius: 20px;
  background: light-dark(#fff, #2a2c33);
  box-shadow: 0 8px 30px rgb(0 0 0 / 15%);
  font-size: 14px;
}

.dev-menu h2 {
  margin: 0 0 4px;
  font-size: 16px;
}

.dev-menu button {
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  background: light-dark(#f3f4f6, #3a3d46);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.dev-menu button:first-of-type {
  background: #1d5cf5;
  color: white;
}

.dev-menu button:active,
.dev-menu button:disabled {
  opacity: 0.6;
}

.dev-menu output {
  min-height: 2.6em;
  line-height: 1.3;
}

/* In a narrow window the menu opens from the status bar, where the app has no controls. */
.dev-menu-dropdown {
  position: fixed;
  z-index: 10001;
  top: 10px;
  left: 50%;
  translate: -50%;
}

.dev-menu-dropdown summary {
  width: 96px;
  margin: 0 auto 8px;
  border-radius: 15px;
  background: #33353c;
  color: white;
  font-size: 13px;
  font-weight: 600;
  line-height: 30px;
  text-align: center;
  list-style: none;
  cursor: pointer;
}
