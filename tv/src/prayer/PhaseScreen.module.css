.column {
  --scale: 1;

  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 14px;
  line-height: var(--leading);
  text-wrap: balance;

  [data-orientation='portrait'] & {
    --scale: 0.7;

    gap: 44px;
  }
}

.label {
  font-size: 76px;
  font-weight: 600;
}

.message {
  font-size: 60px;
  font-weight: 600;
}

.prayerName {
  font-family: var(--font-heading);
  font-size: calc(240px * var(--scale));
  font-weight: 600;
  line-height: 1.15;

  &:dir(rtl) {
    margin-block: -10px 30px;
  }
}

.azanTime,
.countdown,
.khutbahClock {
  font-weight: 600;
  line-height: 1;
}

.azanTime {
  font-size: 150px;
}

.clock {
  color: var(--color-text-muted);
  font-size: 48px;

  & time {
    font-size: 64px;
    font-weight: 600;
  }
}

.countdown {
  color: var(--color-countdown);
  font-size: calc(340px * var(--scale));
}

.stars {
  display: flex;
  gap: calc(48px * var(--scale));
  margin-block-end: 24px;
  color: var(--color-countdown);
  font-size: 48px;
}

.khutbahClock {
  color: var(--color-text-muted);
  font-size: 96px;
}

.khutbahTitle {
  font-family: var(--font-heading);
  font-size: 112px;
  font-weight: 600;
}

.divider {
  margin-block: 16px;
  color: var(--color-ornament);
}

.dimmed {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 20px;
  padding-inline: 80px;
  background: #020308;
  color: #7c8294;
  text-align: center;
}

.dimmedStar {
  color: #4a4128;
}

.dimmedClock {
  font-size: 96px;
}

.dimmedTitle {
  font-size: 36px;
  font-weight: 400;
}

.rowReminder {
  margin-block-start: 48px;
  color: #b9bec9;
  font-size: 76px;
  font-weight: 600;
  transition: opacity 2s;

  &[aria-hidden='true'] {
    opacity: 0;
  }
}
