.hero {
  overflow: hidden;
  border-radius: 0 0 var(--heroRadius) var(--heroRadius);
  background: var(--brand);
  color: var(--onBrand);
}

.placeholder {
  height: 14rem;
}
.placeholder * {
  visibility: hidden;
}

.hero .page {
  position: relative;
  display: grid;
  justify-items: start;
  gap: var(--tight);
  padding-block: 2rem var(--section);
}

.hero .page > * {
  max-width: min(44rem, 100%);
}
.hero h1 {
  font-size: 2rem;
  line-height: 1.2;
}
.eyebrow {
  font-size: 0.875rem;
  font-weight: 700;
}

.countdown {
  display: flex;
  align-items: center;
  gap: var(--cardGap);
  margin-top: var(--tight);
  font-size: 0.875rem;
  line-height: 1.3;
}
.countdown b {
  flex: none;
  font: 700 2.5rem/1 var(--headingFont);
}
.countdown time {
  display: block;
  font-weight: 700;
}

.shortcut {
  position: relative;
  margin-top: var(--cardGap);
  background: var(--onBrand);
}
.shortcut:focus-visible {
  outline-color: var(--onBrand);
}

.presents {
  position: absolute;
  right: 0;
  bottom: -2px;
  width: calc(100vw - 14rem);
  fill: currentColor;
  fill-opacity: 0.25;
  stroke: currentColor;
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
  opacity: 0.25;
}

@media (min-width: 36rem) {
  .presents {
    width: 15rem;
  }
}

@media (min-width: 56rem) {
  .hero .page {
    padding-block: 3rem 2.5rem;
    padding-right: 22rem;
  }
  .hero h1 {
    font-size: 3rem;
  }
  .shortcut {
    display: none;
  }
  .presents {
    right: 2.5rem;
    width: 19rem;
    fill-opacity: 0.12;
    stroke-width: 2;
    opacity: 0.8;
  }
}
