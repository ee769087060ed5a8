@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

@font-face {
  font-family: RobotoSlab-Bold;
  src: url('../assets/fonts/RobotoSlab-Bold.ttf');
}

@font-face {
  font-family: RobotoMono-Bold;
  src: url('../assets/fonts/RobotoMono-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
  max-width: 640px;
  margin: auto;
}
