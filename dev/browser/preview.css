:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

/* A phone shows neither permanent scroll bars nor a focus outline on text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.phone-frame {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 14px;
  background: light-dark(#dbe2ea, #02070d);
  color: light-dark(#526276, #9aabbf);
  font: 13px system-ui;
}

.phone-frame iframe {
  width: 390px;
  height: min(844px, 100vh - 90px);
  border: 8px solid light-dark(#0b1b2b, #1f3146);
  border-radius: 32px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
}

.phone-frame p {
  margin: 0;
}

/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}
