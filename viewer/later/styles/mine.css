.giving {
  display: contents;
}

.notice .button {
  margin-top: var(--tight);
}
.notice .plain {
  margin-bottom: calc(-1 * var(--tight));
}
.danger {
  border: 1.5px solid var(--error);
  color: var(--error);
  font-weight: 700;
}

.mine {
  display: grid;
  border: 1.5px solid var(--brand);
}
.mine h2,
.pix h2 {
  display: flex;
  align-items: center;
  gap: var(--tight);
}
.card > h2 .icon {
  color: var(--brand);
}
.mine ul {
  padding: 0;
}
.mine li {
  display: grid;
  gap: 2px;
  padding-block: var(--tight) 2px;
}
.mine li + li {
  padding-top: var(--cardGap);
  border-top: 1px solid var(--divider);
}
.mine:has(.floating) {
  padding-bottom: var(--hair);
}
.mine > .hint {
  margin-bottom: var(--tight);
}

.links {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--fieldGap);
}
.links:empty {
  display: none;
}
.mine .store {
  color: var(--brand);
  font-weight: 700;
}

.status.done {
  color: var(--success);
  font-weight: 700;
}
.status.waiting {
  color: var(--inkSoft);
}
.status.act {
  color: var(--amber);
  font-weight: 700;
}

html:has(.floating) {
  scroll-padding-bottom: 5rem;
}
.floating {
  position: fixed;
  inset: auto var(--gutter) var(--fieldGap);
  z-index: 1;
  max-width: 26rem;
  margin: auto;
  box-shadow: 0 4px 16px #0005;
}

@media (min-width: 36rem) {
  .mine > .button:not(.floating) {
    justify-self: start;
  }
}
