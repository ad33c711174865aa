.print-only {
  display: none;
}

@media print {
  html {
    font-size: 75%;
  }
  body {
    background: none;
  }

  .screen-only,
  .button,
  .store::after,
  .barcode u,
  .field,
  .sheet-actions,
  figcaption,
  dialog {
    display: none !important;
  }
  .print-only {
    display: block;
  }

  .folded {
    display: block;
  }

  .hero,
  .backdrop,
  .details .badge {
    background: none;
    color: var(--ink);
  }
  .hero {
    border-bottom: 2px solid var(--brand);
    border-radius: 0;
  }
  .hero .page {
    padding-block: 0 1rem;
  }
  .page {
    padding-inline: 0;
  }

  /* Browsers break blocks across pages better than they do grids. */
  .columns,
  .columns > .stack {
    display: block;
  }
  .toolbar,
  .pix {
    margin-block: 1rem;
  }
  .gifts {
    grid-template-columns: 1fr 1fr;
    gap: 6px;
  }
  .gift,
  .pix {
    gap: 3px;
    padding: 8px 12px;
    border: 1px solid var(--divider);
    break-inside: avoid;
  }
  .badge {
    padding: 0;
  }
  .plain {
    min-height: 0;
    text-decoration: none;
  }
  .progress {
    print-color-adjust: exact;
  }

  .backdrop > h2,
  .backdrop > p,
  .backdrop .card {
    margin: 0;
    padding: 0;
  }
  .art {
    width: 6rem;
    color: var(--brand);
  }
  .raw-pix {
    grid-template-columns: auto 1fr;
    align-items: center;
  }
  .selectable {
    padding: 0;
    background: none;
  }
}
