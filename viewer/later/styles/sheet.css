dialog {
  width: 100%;
  max-width: 30rem;
  max-height: 96%;
  margin: auto auto 0;
  padding: 0;
  border: 0;
  border-radius: var(--heroRadius) var(--heroRadius) 0 0;
  background: var(--card);
  color: inherit;
  overscroll-behavior: contain;
}

dialog::backdrop {
  background: #0009;
}
@media (pointer: coarse) {
  html:has(dialog[open]) {
    overflow: hidden;
  }
}

.sheet {
  display: flex;
  flex-direction: column;
  gap: var(--cardGap);
  padding: var(--cardGap) var(--gutter) var(--fieldGap);
  animation: arrive 0.35s;
}
.sheet > .giving-form {
  display: contents;
}
.sheet > .headline {
  align-items: center;
}
.headline .round {
  align-self: start;
}

.facts {
  display: grid;
  gap: var(--hair);
  margin-top: calc(-1 * var(--tight));
  padding-bottom: var(--tight);
  border-bottom: 1px solid var(--divider);
}
.facts .price,
.amount .price {
  font-size: 1.125rem;
}
.facts .links:has(a):last-child {
  margin-bottom: calc(-1 * var(--hair));
}

/* The main button stays in view however long the notes are, unless a keyboard needs the room. */
@media (min-height: 28rem) {
  .sheet .sheet-actions {
    position: sticky;
    bottom: 0;
    margin: 0 calc(-1 * var(--gutter)) calc(-1 * var(--fieldGap));
    padding: var(--cardGap) var(--gutter) var(--fieldGap);
    border-top: 1px solid var(--divider);
    background: var(--card);
  }
}

@media (min-width: 36rem) {
  dialog {
    margin: auto;
    border-radius: var(--heroRadius);
  }
}

@media (prefers-reduced-motion: no-preference) {
  dialog {
    animation: rise 0.2s ease-out;
  }
}

@keyframes rise {
  from {
    transform: translateY(2rem);
  }
}

/* The second half of a double tap must not press what has just come under the finger. */
@keyframes arrive {
  from,
  to {
    pointer-events: none;
  }
}
