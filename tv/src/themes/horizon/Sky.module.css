/* Text stays above the last two stops, which are too bright for it. */
.sky {
  composes: ornament from '../ornament.module.css';
  background:
    var(--photo),
    var(
        --sky,
        linear-gradient(
          var(--sky-1),
          var(--sky-2) 32%,
          var(--sky-3) 59%,
          var(--sky-4) calc(100% - 192px),
          var(--sky-5) calc(100% - 112px),
          var(--sky-6) calc(100% - 32px),
          var(--sky-7)
        )
      )
      var(--color-background);
}

:global([data-theme='horizon']),
:global([data-sky='dusk']) {
  --sky-1: #101a4e;
  --sky-2: #27307a;
  --sky-3: #553c8c;
  --sky-4: #8e4583;
  --sky-5: #b44e72;
  --sky-6: #f08a68;
  --sky-7: #fbb273;
}

:global([data-sky='night']) {
  --sky-1: #050a22;
  --sky-2: #0a1438;
  --sky-3: #101e4e;
  --sky-4: #172a62;
  --sky-5: #1d3470;
  --sky-6: #274282;
  --sky-7: #31508f;
}

:global([data-sky='dawn']) {
  --sky-1: #0e1c4a;
  --sky-2: #1c3672;
  --sky-3: #39508e;
  --sky-4: #63598f;
  --sky-5: #8f5c86;
  --sky-6: #e39a86;
  --sky-7: #f8cba0;
}

:global([data-sky='day']) {
  --sky-1: #0a3a86;
  --sky-2: #0f4ca0;
  --sky-3: #155cb0;
  --sky-4: #1a62b2;
  --sky-5: #226fbc;
  --sky-6: #7dbde8;
  --sky-7: #cde9f7;
}

.landscape {
  bottom: -1px;
  width: 100%;
  fill: var(--color-silhouette);
}

.window {
  fill: var(--color-ornament);
}

.hills {
  fill: color-mix(in srgb, var(--color-surface) 70%, var(--color-silhouette));
}
