:root {
  --status-bar-height: 44px;
}

/* Where the browser reports a safe area, the app draws under the status bar as on a phone. */
body:has(#preview-phone) {
  box-sizing: border-box;
  padding-top: max(0px, var(--status-bar-height) - env(safe-area-inset-top));
  background: #0f1417;
}

#preview-phone {
  color: #fff;
  font:
    15px/1.35 Inter_400Regular,
    sans-serif;
}
#preview-phone button {
  padding: 6px 14px;
  border: 0;
  border-radius: 16px;
  color: inherit;
  background: rgb(255 255 255 / 16%);
  font:
    13px Inter_600SemiBold,
    sans-serif;
  cursor: pointer;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10001;
  height: var(--status-bar-height);
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 16px 0 24px;
  font-size: 13px;
}
.status-bar .count::after {
  content: attr(data-count);
  margin-left: 8px;
  padding: 0 6px;
  border-radius: 9px;
  background: #c81e1e;
}

.lock-screen:not([hidden]) {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 60px 16px 16px;
  background: linear-gradient(#0f1417, #12303f);
}
.lock-screen .notifications {
  flex: 1;
  overflow-y: auto;
}
.lock-screen .notifications > p {
  color: #a7b2ba;
  text-align: center;
}
.lock-screen article {
  margin-bottom: 8px;
  padding: 12px 16px;
  border-left: 6px solid #a7b2ba;
  border-radius: 14px;
  background: rgb(255 255 255 / 12%);
}
.lock-screen article.priority1 {
  border-color: #d42a2a;
}
.lock-screen article.priority2 {
  border-color: #f5a524;
}
.lock-screen article.priority3 {
  border-color: #5bb4e5;
}
.lock-screen article p {
  margin: 2px 0 8px;
  white-space: pre-line;
}
.lock-screen article button {
  margin-right: 8px;
}
.lock-screen fieldset {
  border: 1px solid rgb(255 255 255 / 25%);
  border-radius: 14px;
}
.lock-screen label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}
