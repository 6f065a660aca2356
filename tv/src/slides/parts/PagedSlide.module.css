.box {
  --page-gap: 200px;
  --page-direction: -1;

  position: relative;
  height: 100%;
  align-content: safe center;
  text-align: var(--slide-align, start);

  &:dir(rtl) {
    --page-direction: 1;
  }
}

.frame {
  display: flex;
  flex-direction: column;
}

.box[data-paged='true'] {
  .frame {
    height: 100%;
    padding-bottom: 36px;
  }

  .viewport {
    flex: 1;
    min-height: 0;
    overflow: clip;
    overflow-clip-margin: 24px;
  }

  .body {
    height: 100%;
    column-count: 1;
    column-fill: auto;
    column-gap: var(--page-gap);
    orphans: 1;
    widows: 1;
    translate: calc(var(--page-direction) * var(--page-index) * (100% + var(--page-gap)));
  }
}

.pageNumber {
  position: absolute;
  inset: auto 0 0;
  color: var(--color-text-muted);
  font-size: 28px;
  line-height: 1;
  text-align: center;
}
