@tailwind base;
@tailwind components;
@tailwind utilities;

/* A phone draws no scrollbar track and no focus ring inside a field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The browser's own image drag would cancel a swipe that starts on a photo. */
img {
  -webkit-user-drag: none;
}

/* Yoga's defaults for a Text, which react-native-web sets only on a View. */
:where(#root [dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
