button,
input,
select {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

.button,
.chip,
.plain {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: var(--touch);
  min-height: var(--touch);
  border-radius: var(--pillRadius);
  font-size: 0.875rem;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
}

.button {
  padding: var(--hair) 1.125rem;
  background: var(--brandTint);
  color: var(--brand);
  font-weight: 700;
}
.plain {
  color: var(--inkSoft);
  text-decoration: underline var(--outline);
  text-underline-offset: 4px;
  overflow-wrap: anywhere;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: var(--tight);
}
.chip {
  padding: 0 0.875rem;
  background: var(--tile);
}
.solid,
.chip[aria-pressed='true'] {
  background: var(--brand);
  color: var(--onBrand);
}

select.chip {
  padding-right: 2.25rem;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 21px center / 5px 5px no-repeat,
    linear-gradient(-45deg, transparent 50%, currentColor 50%) right 16px center / 5px 5px no-repeat
      var(--tile);
}

.input {
  display: flex;
  align-items: center;
  gap: var(--tight);
  padding-left: var(--fieldGap);
  border: 1px solid var(--outline);
  border-radius: var(--fieldRadius);
  background: var(--tile);
}
.input:focus-within {
  outline: 2px solid var(--ink);
  outline-offset: -1px;
}
input {
  width: 100%;
  height: var(--touch);
  padding-right: var(--tight);
}
input:focus-visible {
  outline: 0;
}
::placeholder {
  color: var(--inkHint);
  opacity: 1;
}

@media (hover: hover) {
  .button:hover,
  .chip:hover {
    box-shadow: inset 0 0 0 1.5px currentColor;
  }
  .solid:hover,
  .chip[aria-pressed='true']:hover {
    box-shadow: 0 0 0 2px var(--brand);
  }
  .plain:hover {
    color: var(--brand);
  }
}

.button:active,
.chip:active,
.plain:active {
  transform: scale(0.97);
  opacity: 0.85;
}
