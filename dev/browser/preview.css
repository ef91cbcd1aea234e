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

/* react-native-web draws a small switch with a fixed green thumb. These rules give it a phone's proportions. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 16px !important;
}
div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin-top: 2px;
  margin-left: 2px !important;
  background: #fff !important;
}
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}
