/* The family is the PostScript name, which is what the icon library asks for on the web. */
@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
  font-display: block;
}

/* React Native screens fill their parent and scroll inside it. */
html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}
