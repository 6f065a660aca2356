.slide {
  position: relative;
  height: 100%;
}

.enteringSlide {
  composes: slide;
  animation: enter 400ms ease-out;
}

.covered {
  visibility: hidden;
}

@keyframes enter {
  from {
    opacity: 0;
  }
}
