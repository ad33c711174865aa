.pix,
.raw-pix {
  display: grid;
  gap: var(--cardGap);
}
.pix {
  scroll-margin-top: var(--fieldGap);
}
.raw-pix .selectable {
  word-break: break-all;
}

.holder {
  display: grid;
}
.holder b {
  font-size: 1.0625rem;
}

figure {
  text-align: center;
}
.qr {
  display: grid;
  place-items: center;
  min-height: 248px;
}
.qr svg {
  max-width: 100%;
  border-radius: var(--fieldRadius);
  shape-rendering: crispEdges;
  forced-color-adjust: none;
}
/* A camera must not catch the list's code behind a gift's. */
html:has(dialog[open]) .pix .qr {
  visibility: hidden;
}
.qr rect {
  fill: var(--qrPaper);
}
.qr path {
  fill: var(--qrInk);
}

/* Premium: wrapping paper with a lattice of diamonds. */
.backdrop {
  --lattice: transparent 0 21px, #ffffff1f 21px 23px;
  padding: var(--gutter) var(--cardGap) var(--cardGap);
  border-radius: var(--heroRadius);
  background:
    repeating-linear-gradient(45deg, var(--lattice)),
    repeating-linear-gradient(-45deg, var(--lattice)),
    linear-gradient(160deg, var(--brand), var(--amber)) var(--brand);
  color: var(--onBrand);
}
.backdrop > h2,
.backdrop > p {
  padding: 0 var(--tight);
}
.backdrop > p {
  margin-top: calc(-1 * var(--tight));
}
.backdrop .card {
  color: var(--ink);
}

/* A reader at a desk scans with their own phone. */
@media (min-width: 56rem) {
  figcaption {
    display: none;
  }
}
