.overlay {
  padding: 0;
  border: 0;
  outline: none;
  background: var(--surface);
  color: var(--text);
  font:
    15px/20px Inter_400Regular,
    system-ui;
}

.overlay::backdrop {
  background: rgb(0 0 0 / 45%);
}

.overlay form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 24px 16px 16px;
}

.overlay-alert {
  width: 290px;
  border-radius: 28px;
  text-align: center;
}

.overlay-sheet {
  width: 100%;
  max-width: none;
  margin-bottom: 0;
  padding-bottom: env(safe-area-inset-bottom);
  border-radius: 28px 28px 0 0;
}

.overlay h2,
.overlay button {
  margin: 0;
  font:
    17px/22px Inter_600SemiBold,
    system-ui;
  letter-spacing: -0.2px;
}

.overlay p {
  margin: 0;
  color: var(--text-secondary);
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.overlay pre,
.overlay input {
  margin: 0;
  padding: 14px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
}

.overlay pre {
  max-height: 45vh;
  overflow: auto;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.overlay input {
  font-size: 22px;
  line-height: 28px;
}

.overlay footer {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}

.overlay button {
  flex: 1;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 16px;
  outline: none;
  background: var(--surface-muted);
  color: var(--text);
  white-space: nowrap;
  cursor: pointer;
}

.overlay button:active {
  opacity: 0.7;
}

.overlay .overlay-primary {
  background: var(--accent);
  color: var(--on-accent);
}

.overlay .overlay-destructive {
  background: var(--danger-soft);
  color: var(--danger);
}
