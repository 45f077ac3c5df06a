/* A phone has no permanent scroll bars, and text fields draw their own focus border. */
* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

input,
textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}

/* Focusing a field in a sheet that is still opening would scroll the sheet's container. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}
