.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--cardGap) var(--tight);
}
.toolbar h2 {
  flex: 1 5rem;
  font-size: min(1.25rem, 5.2vw);
}

.search {
  order: 1;
  width: 100%;
  border-color: var(--divider);
  border-radius: var(--pillRadius);
  background: var(--card);
}
.search input {
  height: var(--touch);
}

.gifts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(20rem, 100%), 1fr));
  gap: var(--cardGap);
  padding: 0;
}

.gift {
  display: flex;
  flex-direction: column;
  gap: var(--tight);
}

@media screen {
  .gift {
    box-shadow: 0 0 0 1px color-mix(in srgb, var(--divider) 55%, transparent);
  }
}

.gift .headline {
  flex-wrap: wrap;
  row-gap: var(--hair);
}
.gift h3 {
  flex: 1 8rem;
}

.price {
  flex: none;
  color: var(--brand);
}
.settled h3,
.settled .price {
  color: var(--inkHint);
}
.settled .price {
  text-decoration: line-through;
}

.details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--hair) var(--tight);
}
.badge {
  padding: 2px 10px;
  border-radius: var(--pillRadius);
  background: var(--tile);
  color: var(--inkSoft);
  font-size: 0.75rem;
}
.high {
  background: var(--brandTint);
  color: var(--brand);
}
.medium {
  color: var(--amber);
}
.done {
  background: var(--success);
  color: var(--card);
}

.notes {
  padding-left: 10px;
  border-left: 2px solid var(--divider);
  color: var(--inkSoft);
  font-size: 0.875rem;
}

.progress {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 6px;
  margin-top: var(--hair);
  font-size: 0.875rem;
}
.progress div {
  grid-column: span 2;
  height: 8px;
  border-radius: 4px;
  background: var(--divider);
}
.progress i {
  display: block;
  height: 100%;
  border-radius: 4px;
  background: var(--success);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--cardGap);
  margin-top: auto;
}
.actions:empty {
  display: none;
}
.actions .plain {
  justify-content: start;
  line-height: 1.25;
}
.actions .button {
  flex: none;
  margin-left: auto;
}
.barcode {
  align-self: start;
  margin-block: calc(-1 * var(--tight));
  color: var(--inkHint);
}

/* Drawn here, since an SVG in every card delays the first paint. */
.barcode::before,
.store::after {
  content: '';
  flex: none;
}
.barcode::before {
  width: 16px;
  height: 12px;
  background: repeating-linear-gradient(
    90deg,
    currentColor 0 1px,
    transparent 0 3px,
    currentColor 0 5px,
    transparent 0 6px
  );
}
.store::after {
  width: 7px;
  height: 7px;
  border: solid;
  border-width: 1.5px 1.5px 0 0;
  transform: rotate(45deg);
}

@media (max-width: 36rem) {
  .categories {
    flex-wrap: nowrap;
    overflow-x: auto;
    margin: -4px calc(-1 * var(--gutter));
    padding: 4px var(--gutter);
    scrollbar-width: none;
  }
  .categories .chip {
    flex: none;
    max-width: 80vw;
  }
}

@media (min-width: 36rem) {
  .search {
    order: 0;
    width: 14rem;
  }
}
