.cloth {
  --band: linear-gradient(var(--color-background), var(--color-background));

  composes: ornament from '../ornament.module.css';
  background:
    url('../../assets/songket-flower.svg') top / 120px 76px repeat-x,
    url('../../assets/songket-flower.svg') bottom / 120px 76px repeat-x,
    var(--band) top / 100% 76px no-repeat,
    var(--band) bottom / 100% 76px no-repeat,
    var(--photo),
    var(--cloth, radial-gradient(var(--color-highlight), var(--color-shade)));
}

.leftBand,
.rightBand {
  inset-block: 76px;
  width: 124px;
  background: url('../../assets/songket-shoot.svg') var(--color-background);
}

.rightBand {
  right: 0;
  scale: -1 1;
}
