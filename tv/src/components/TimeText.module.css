.flaps {
  --flap-width: 0.56em;
  --flap-height: 1.04em;

  display: inline-flex;
  gap: 0.035em;
  line-height: 0.9;
  vertical-align: top;
}
