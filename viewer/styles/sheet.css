dialog {
  width: 100%;
  max-width: 30rem;
  max-height: 92%;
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
  display: grid;
  gap: var(--fieldGap);
  padding: var(--fieldGap) var(--gutter) var(--section);
}
.sheet > .headline {
  align-items: center;
}

.tell {
  padding-top: var(--fieldGap);
  border-top: 1px solid var(--divider);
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
