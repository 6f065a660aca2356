.box {
  min-width: 0;
  align-content: safe center;
}
