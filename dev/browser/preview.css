/* A phone draws no focus ring around a text field. */
#root input,
#root textarea {
  outline: none;
}

.preview,
.share-sheet {
  color: #111c2b;
  font:
    13px system-ui,
    sans-serif;
}

.preview {
  display: grid;
  flex: 1;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 32px;
  background: #dbd7cc;
}

.preview > iframe {
  grid-column: 2;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #111c2b;
  border-radius: 28px;
}

.preview aside {
  display: grid;
  gap: 6px;
  width: 220px;
  max-height: 100vh;
  overflow-y: auto;
}

.preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.preview h2,
.share-sheet h2 {
  margin: 8px 0 2px;
  font-size: 14px;
  overflow-wrap: anywhere;
}

.preview button,
.share-sheet button {
  padding: 10px;
  border: 0;
  border-radius: 10px;
  background: #ffffff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.share-sheet {
  display: grid;
  gap: 8px;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin-bottom: 0;
  border: 0;
  border-radius: 18px 18px 0 0;
  background: #dbd7cc;
}

.share-sheet iframe {
  box-sizing: border-box;
  justify-self: center;
  border: 0;
  background: #ffffff;
}

@media (max-width: 720px) {
  .preview {
    display: block;
  }

  .preview > iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .preview aside {
    display: none;
  }
}
