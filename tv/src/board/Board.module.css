.strip {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  height: 84px;
}
