* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

html {
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
  /* The page holds its own place, since Safari does not. */
  overflow-anchor: none;
}

body {
  background: var(--page);
  color: var(--ink);
  font: 1rem/1.5 sans-serif;
  --headingFont: sans-serif;
  overflow-wrap: break-word;
}

/* Named only once loaded: each family that the browser looks for delays the first paint. */
.with-fonts {
  font-family: 'DM Sans', sans-serif;
  --headingFont: Fraunces, serif;
}

h1,
h2,
h3 {
  font: 700 1.125rem/1.333 var(--headingFont);
}
h2 {
  font-size: 1.25rem;
}

:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}

.page {
  max-width: 76rem;
  margin: auto;
  padding: 0 var(--gutter);
}

.stack,
.columns {
  display: grid;
  gap: var(--cardGap);
  align-content: start;
}
.columns {
  gap: var(--section);
  padding-top: var(--fieldGap);
}

.card {
  padding: var(--fieldGap);
  border-radius: var(--cardRadius);
  background: var(--card);
}

.hint {
  color: var(--inkHint);
  font-size: 0.875rem;
  line-height: 1.43;
}

/* Text that the owner typed, with its line breaks. */
.typed {
  white-space: pre-line;
}

.folded {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.notice {
  display: flex;
  gap: var(--tight);
  padding: var(--cardGap);
  border-radius: var(--fieldRadius);
  background: var(--tile);
  color: var(--amber);
  font-size: 0.875rem;
}
.headline {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--cardGap);
}

.empty {
  padding: 2rem var(--gutter);
  border: 1.5px dashed var(--outline);
  border-radius: var(--emptyRadius);
  text-align: center;
}

.awaited {
  position: fixed;
  inset: auto var(--gutter) var(--gutter);
  display: grid;
  gap: var(--tight);
  max-width: 24rem;
  margin: auto;
  padding: var(--fieldGap);
  border-radius: var(--cardRadius);
  background: var(--ink);
  color: var(--page);
  text-align: center;
}

footer {
  padding: 2rem var(--gutter) 6rem;
  text-align: center;
}
footer .plain {
  padding: 0 var(--cardGap);
}

/* Far down a long list, nothing is laid out until it is near the screen. */
@media screen {
  .gift:nth-child(n + 200) {
    content-visibility: auto;
    contain-intrinsic-size: auto 7rem;
  }
}

@media (min-width: 56rem) {
  .columns {
    grid-template-columns: 1fr 21rem;
    padding-top: var(--section);
  }
}
