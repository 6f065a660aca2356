.box {
  --page-gap: 200px;
  --page-direction: -1;
  --page-number-height: 38px;

  position: relative;
  height: 100%;
  text-align: var(--slide-align, start);

  &:dir(rtl) {
    --page-direction: 1;
  }
}

.box[data-paging='none'] {
  align-content: safe center;
}

/* A flex container includes its children's margins in its height. */
.box[data-paging='none'] .frame {
  display: flex;
  flex-direction: column;
}

.box[data-paging='none'] .frame[data-growing-header='true'] {
  min-height: 100%;

  > header {
    display: flex;
    flex-grow: 1;
  }
}

.box[data-paging='body'] .frame {
  display: flex;
  flex-direction: column;
  height: calc(100% - var(--page-number-height));
}

.box[data-paging='body'] .viewport {
  flex: 1;
  min-height: 0;
}

.box[data-paging='body'] .body {
  height: 100%;
}

.box[data-paging='whole'] .frame {
  height: calc(100% - var(--page-number-height));
}

.box[data-paging='body'] .viewport,
.box[data-paging='whole'] {
  overflow: clip;
  overflow-clip-margin: 24px;
}

.box[data-paging='body'] .body,
.box[data-paging='whole'] .frame {
  column-count: 1;
  column-fill: auto;
  column-gap: var(--page-gap);
  orphans: 1;
  widows: 1;
  translate: calc(var(--page-direction) * var(--page-index) * (100% + var(--page-gap)));
}

.pageNumber {
  position: absolute;
  inset: auto 0 0;
  color: var(--color-text-muted);
  font-size: 28px;
  line-height: 1;
  text-align: center;
}
