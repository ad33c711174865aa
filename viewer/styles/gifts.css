.filters {
  display: grid;
  gap: var(--tight);
}
.filters:empty,
.chips:empty,
.details:empty {
  display: none;
}
.search {
  border-color: var(--divider);
  border-radius: var(--pillRadius);
  background: var(--card);
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--tight);
}
.toolbar h2 {
  font-size: min(1.25rem, 5.2vw);
}

.gifts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(20rem, 100%), 1fr));
  gap: var(--tight);
  padding: 0;
}

.gift {
  display: flex;
  flex-direction: column;
  gap: var(--hair);
  padding-block: var(--cardGap);
  border: 1px solid var(--divider);
}
.gift .headline {
  flex-wrap: wrap;
  row-gap: 0;
}
.gift h3 {
  flex: 1 8rem;
  font-size: 1.0625rem;
}

.price {
  flex: none;
  color: var(--brand);
}
.price small {
  color: var(--inkHint);
  font-weight: 400;
}
.settled {
  background: none;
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
  gap: 2px var(--tight);
}
.details b {
  color: var(--inkSoft);
}
.badge {
  padding: 2px 10px;
  border-radius: var(--pillRadius);
  background: var(--tile);
  font-size: 0.8125rem;
}
.badge.high {
  background: var(--brandTint);
  color: var(--brand);
}
.badge.own {
  background: var(--success);
  color: var(--card);
}

.notes {
  color: var(--inkSoft);
  font-size: 0.875rem;
  line-height: 1.43;
}

.progress {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: var(--hair);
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
  gap: var(--hair) var(--cardGap);
  margin-top: auto;
}
.actions > :not(a) {
  flex: 1 7rem;
}
.actions > .button {
  flex: none;
  margin-left: auto;
}
.store,
.barcode {
  justify-content: start;
  border-radius: 0;
  line-height: 1.25;
  text-align: start;
}
.barcode {
  flex-direction: column;
  align-items: start;
  justify-content: center;
  gap: 2px;
  text-decoration: none;
}
.barcode u {
  text-decoration-color: var(--outline);
}

/* Drawn here, since an SVG in every card delays the first paint. */
.store::after {
  content: '';
  flex: none;
  width: 7px;
  height: 7px;
  border: solid;
  border-width: 1.5px 1.5px 0 0;
  transform: rotate(45deg);
}

@media (max-width: 36rem) {
  .filters .chips {
    flex-wrap: nowrap;
    gap: 6px;
    overflow-x: auto;
    margin: -4px calc(-1 * var(--gutter));
    padding: 4px var(--gutter);
    scrollbar-width: none;
  }
  .filters .chip {
    flex: none;
    max-width: 80vw;
  }
}
