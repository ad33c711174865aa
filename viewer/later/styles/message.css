.message {
  display: grid;
  text-align: center;
  width: min(28rem, 100% - 2 * var(--gutter));
  margin: 8vh auto 0;
  gap: var(--fieldGap);
}
.message h1 {
  font-size: 1.5rem;
}

.emblem {
  display: flex;
  margin: auto;
  padding: var(--gutter);
  border-radius: 50%;
  background: var(--brandTint);
  color: var(--brand);
  font-size: 1.6rem;
}

.quote {
  display: grid;
  gap: var(--tight);
  padding: var(--cardGap) var(--fieldGap);
  border-radius: var(--cardRadius);
  background: var(--tile);
}
.quote b {
  display: block;
}
.quote b + b {
  margin-top: var(--hair);
}

.privacy {
  max-width: 28rem;
  margin: auto;
}
.privacy .card {
  margin-block: var(--cardGap);
}
.privacy .success {
  justify-content: center;
}
