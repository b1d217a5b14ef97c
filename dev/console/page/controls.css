.button,
select {
  min-height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: var(--surfaceMuted);
  color: var(--text);
  font:
    600 14px Inter,
    sans-serif;
  cursor: pointer;
}

select {
  border-right: 8px solid transparent;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  text-decoration: none;
  white-space: nowrap;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  scale: 0.97;
}

.button.primary {
  background: var(--primary);
  color: var(--onPrimary);
}

.button.tinted,
.pin {
  background: var(--primaryTint);
  color: var(--primaryText);
}

.button.call {
  width: 84px;
}

.button.urgent {
  background: var(--priority1Tint);
  color: var(--priority1Text);
}

.button.standard {
  background: var(--priority2Tint);
  color: var(--priority2Text);
}

.button.on-header {
  background: var(--surface);
  color: var(--primaryText);
}

.button.translucent {
  border: 1px solid var(--headerControlBorder);
  background: var(--headerControl);
  color: var(--onHeader);
}

.button.copy {
  justify-content: space-between;
  color: var(--primaryText);
}

.button.copy code {
  color: var(--text);
  font-size: 16px;
}

.page-header .button,
dialog .button {
  min-height: 44px;
  padding: 0 16px;
  border-radius: 14px;
  font-size: 15px;
}

.pin {
  padding: 2px 8px;
  border-radius: 8px;
}

#status {
  inset: auto 0 24px;
  margin: 0 auto;
  padding: 12px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--text);
  color: var(--surface);
  font-weight: 600;
}

#status.error {
  background: var(--priority1);
}
