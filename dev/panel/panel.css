.preview-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  color: var(--textSoft);
  color-scheme: dark;
  accent-color: var(--primary);
  font:
    13px system-ui,
    sans-serif;
}

.preview-page iframe {
  flex: none;
  width: 390px;
  height: min(800px, 100vh - 72px);
  padding: 22px 4px;
  border: 3px solid var(--controlStrong);
  border-radius: 36px;
}

.preview-page aside {
  box-sizing: border-box;
  width: 340px;
  max-height: calc(100vh - 22px);
  padding: 16px 20px 4px;
  overflow-y: auto;
  border-radius: 16px;
  background: var(--card);
}

.preview-page h1 {
  margin: 0;
  color: var(--text);
  font-size: 18px;
}

.preview-page p {
  margin: 4px 0 12px;
  color: var(--textSecondary);
}

.preview-page section {
  display: grid;
  grid-template-columns: repeat(2, minmax(max-content, 1fr));
  gap: 4px 8px;
  padding: 10px 0;
  border-top: 1px solid var(--control);
}

.preview-page h2 {
  grid-column: 1 / -1;
  margin: 0 0 2px;
  color: var(--textSecondary);
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.preview-page label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 24px;
  cursor: pointer;
}

.preview-page input {
  margin: 0;
}

.preview-page select {
  width: 176px;
  height: 28px;
  padding: 0 6px;
  border: 0;
  border-radius: 8px;
  background: var(--control);
  color: var(--text);
  font: inherit;
}

.preview-row {
  grid-column: 1 / -1;
  justify-content: space-between;
}

.preview-file {
  color: var(--primaryOnDark);
}

.preview-file:focus-within,
.preview-file:hover {
  text-decoration: underline;
}

.preview-file input {
  width: 0;
  opacity: 0;
}
