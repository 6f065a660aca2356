/* --offset moves a time along the line, away from its marker, to clear the arc or a neighbour. */
.times {
  --offset: 0px;
  --centring: -50%;

  &:dir(rtl) {
    --centring: 50%;
  }

  li {
    position: absolute;
    inset-inline-start: calc(var(--marker-x) + var(--offset));
    translate: var(--centring);
  }

  li[aria-current] {
    grid-template-columns: auto auto;
    place-items: center start;
    column-gap: 22px;
    padding: 10px 24px 12px;
    border-radius: 24px;

    time {
      grid-row: span 2;
    }

    /* The pointer to the marker. */
    &::before {
      content: '';
      position: absolute;
      inset-inline-start: calc(50% - var(--offset) - 16px);
      width: 32px;
      height: 16px;
      background: inherit;
    }
  }
}

.skyTimes {
  composes: times;

  li {
    bottom: calc(100% - var(--marker-y) + 26px);
  }

  li[aria-current] {
    margin-bottom: 10px;

    &::before {
      top: calc(100% - 1px);
      clip-path: polygon(0 0, 100% 0, 50% 100%);
    }
  }

  [data-time='dhuha'] {
    --offset: -70px;
  }

  [data-time='asar'] {
    --offset: 70px;

    &[aria-current] {
      --offset: 130px;
    }
  }
}

.groundTimes {
  composes: times;

  li {
    top: 876px;
    height: 124px;
  }

  li[aria-current] {
    top: 888px;
    height: 110px;

    &::before {
      bottom: calc(100% - 1px);
      clip-path: polygon(0 100%, 100% 100%, 50% 0);
    }
  }

  [data-time='subuh'][aria-current] {
    --offset: 100px;

    + li {
      --offset: 170px;
    }
  }

  [data-time='maghrib'][aria-current] {
    --offset: -70px;
  }

  [data-time='isyak'][aria-current] {
    --offset: -90px;
  }

  [data-time='maghrib']:has(+ [aria-current]) {
    --offset: -140px;
  }
}
