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
