.box {
  display: grid;
  align-content: safe center;
  height: 100%;
  overflow-wrap: anywhere;
}
