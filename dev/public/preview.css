html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  --surface: #fff;
  --page: #eceef3;
  --text: #15171c;
  --line: #d5d8e0;
  background: var(--page);
  color: var(--text);
  font:
    15px Inter_400Regular,
    IBMPlexSansArabic_400Regular,
    system-ui,
    sans-serif;
  user-select: none;
}

@media (prefers-color-scheme: dark) {
  body {
    --surface: #202228;
    --page: #101115;
    --text: #f1f2f5;
    --line: #3a3d46;
  }
}

/* react-native-safe-area-context measures the insets on this element. */
body > div[style*='safe-area-inset'] {
  padding: 24px 0 16px !important;
}

.system button,
.system select,
.system input[type='text'] {
  padding: 9px 14px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  cursor: pointer;
}

.system h2 {
  margin: 0;
  font:
    20px Inter_600SemiBold,
    IBMPlexSansArabic_600SemiBold,
    sans-serif;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

/* The phone's layers, in Android's stacking order. React Native's modals are at 9999. */

.layer {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.layer[hidden] {
  display: none;
}

.app {
  z-index: 10000;
  gap: 16px;
  padding: 48px 20px 32px;
  background: var(--surface);
}

.app textarea {
  flex: 1;
  border: 0;
  outline: 0;
  resize: none;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 17px;
  line-height: 1.6;
}

.app.launcher {
  background: linear-gradient(160deg, #3f74e0, #7a5bd6 60%, #d9779c);
  color: #fff;
}

.app.fullscreen {
  align-items: center;
  justify-content: center;
  background: radial-gradient(circle at 30% 30%, #33406b, #0b0d14);
  color: #fff;
}

.icons {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 20px 0;
  margin-top: 24px;
}

.system .icons button {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 0;
  border: 0;
  background: none;
  color: #fff;
  font-size: 12px;
}

.keyboard {
  z-index: 10001;
  top: auto;
  box-sizing: border-box;
  gap: 8px;
  padding: 12px 4px 28px;
  background: var(--page);
}

.keyboard div {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 5px;
}

.keyboard span {
  display: grid;
  flex: 0 1 9%;
  place-items: center;
  border-radius: 7px;
  background: var(--surface);
  font-size: 19px;
}

.dim {
  z-index: 10002;
  background: #000;
  pointer-events: none;
}

.window {
  position: fixed;
  z-index: 10003;
  top: 0;
  left: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  visibility: hidden;
}

.scrim {
  z-index: 10004;
  justify-content: center;
  padding: 24px;
  background: rgb(0 0 0 / 55%);
}

.scrim.shade {
  justify-content: start;
  gap: 8px;
  padding: 40px 12px;
  overflow: auto;
  background: rgb(10 12 18 / 90%);
}

.scrim.lock {
  align-items: center;
  background: #000;
}

.card {
  display: grid;
  gap: 12px;
  padding: 18px;
  border-radius: 22px;
  background: var(--surface);
}

.toast {
  position: fixed;
  z-index: 10005;
  bottom: 96px;
  left: 50%;
  padding: 10px 16px;
  border-radius: 20px;
  transform: translateX(-50%);
  animation: toast 2.5s forwards;
  background: #2d3038;
  color: #fff;
  pointer-events: none;
}

@keyframes toast {
  85% {
    opacity: 1;
  }

  100% {
    opacity: 0;
    visibility: hidden;
  }
}

.bar {
  position: fixed;
  z-index: 10006;
  left: 0;
  width: 100%;
  padding: 0 20px;
  border: 0;
  background: none;
  color: #fff;
  font:
    12px Inter_600SemiBold,
    sans-serif;
  mix-blend-mode: difference;
  cursor: pointer;
}

.bar.status {
  top: 0;
  display: flex;
  height: 24px;
  align-items: center;
  justify-content: space-between;
}

.battery {
  width: 18px;
  height: 9px;
  border-radius: 3px;
  background: currentcolor;
}

.bar.navigation {
  bottom: 0;
  height: 16px;
}

.bar.navigation::after {
  display: block;
  width: 108px;
  height: 4px;
  margin: auto;
  border-radius: 2px;
  background: #bbb;
  content: '';
}

/* The page around the phone. */

.workbench {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 40px;
}

.bezel {
  padding: 10px;
  border-radius: 36px;
  background: #16161a;
}

.workbench iframe {
  display: block;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 0;
  clip-path: inset(0 round 26px);
}

.workbench iframe.landscape {
  width: min(844px, 100vw - 440px);
  height: 390px;
}

.controls {
  display: grid;
  width: 340px;
  max-height: calc(100% - 32px);
  align-content: start;
  gap: 6px;
  overflow: auto;
}

.controls fieldset {
  padding: 4px 10px 8px;
  border: 1px solid var(--line);
  border-radius: 14px;
  font-size: 13px;
}

.system .handle {
  display: none;
}

@media (max-width: 800px) {
  .workbench iframe,
  .workbench iframe.landscape {
    width: 100vw;
    height: 100dvh;
    clip-path: none;
  }

  .bezel {
    padding: 0;
  }

  .controls {
    position: fixed;
    inset: 0;
    width: auto;
    max-height: none;
    padding: 40px 16px 16px;
    background: var(--page);
  }

  .controls:not(.open) {
    display: none;
  }

  .system .handle {
    position: fixed;
    top: 0;
    display: block;
    padding: 3px 14px;
    border-radius: 0 0 10px 10px;
    font-size: 12px;
  }
}
