/* The colours are fixed, because the text lies on the camera's picture in every theme. */
.feed {
  position: relative;
  width: 100%;
  height: 100%;
  background: #020308;
  color: #fff;
}

.feed video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.interruption {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  padding: 80px;
  background: rgb(2 3 8 / 78%);
  font-size: 64px;
  font-weight: 600;
  text-align: center;
}

.caption {
  position: absolute;
  inset-block-end: 36px;
  inset-inline-start: 36px;
  display: flex;
  align-items: center;
  gap: 28px;
  max-width: calc(100% - 72px);
  padding-block: 18px;
  padding-inline: 24px 40px;
  border-radius: 24px;
  background: rgb(2 3 8 / 80%);
}

.badge {
  display: flex;
  flex: none;
  align-items: center;
  gap: 14px;
  padding: 10px 26px;
  border-radius: 999px;
  background: #c62f26;
  font-size: 32px;
  font-weight: 600;
  text-transform: uppercase;
}

.badge::before {
  content: '';
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: currentcolor;
}

.names {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  min-width: 0;
  font-size: 34px;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.names strong {
  font-size: 44px;
  font-weight: 600;
}
