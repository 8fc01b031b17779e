/* react-native-web ignores thumbColor while a Switch is on, and sets its own teal inline. */
div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}

/* A phone's multiline TextInput starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}
