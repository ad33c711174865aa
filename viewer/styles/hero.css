.hero {
  border-radius: 0 0 var(--heroRadius) var(--heroRadius);
  background: var(--brand);
  color: var(--onBrand);
}
.hero :focus-visible {
  outline-color: currentColor;
}

.placeholder {
  height: 11rem;
}
.placeholder * {
  visibility: hidden;
}

.hero .page {
  display: flow-root;
  padding-block: var(--gutter);
}
.hero h1 {
  margin-block: 2px 6px;
  font-size: 1.75rem;
  line-height: 1.15;
}
.eyebrow,
.countdown {
  font-size: 0.875rem;
}
.eyebrow {
  font-weight: 700;
}
.countdown b {
  margin-right: var(--hair);
}
.countdown time {
  display: inline-block;
}

/* It floats, so that text flows round it and never over it. */
.art {
  float: right;
  width: clamp(64px, 22vw, 11rem);
  margin: 0 -4px 0 var(--tight);
  fill: currentColor;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.description {
  max-width: 44rem;
  margin-top: var(--tight);
}
.description .folded {
  -webkit-line-clamp: 3;
}
.description .plain {
  margin-block: -8px -12px;
  color: inherit;
  font-weight: 700;
  text-decoration-color: currentColor;
}

.shortcut {
  margin-top: var(--cardGap);
  background: var(--onBrand);
}
.hero .shortcut:focus-visible {
  outline-color: var(--onBrand);
}

@media (min-width: 56rem) {
  .hero .page {
    padding-block: 2.5rem;
  }
  .hero h1 {
    font-size: 3rem;
  }
  .shortcut {
    display: none;
  }
}
