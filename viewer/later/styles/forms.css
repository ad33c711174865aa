[tabindex='-1'] {
  outline: 0;
}
.unseen {
  position: fixed;
  top: 0;
  opacity: 0;
}

.giving-form,
.sheet-actions,
.amount,
.copyable {
  display: grid;
  gap: var(--tight);
}
.giving-form {
  gap: var(--cardGap);
}

.stack > .button,
.sheet > .button,
.giving-form .button,
.copyable > .button,
.mine > .button {
  min-height: 3rem;
  font-size: 1rem;
  line-height: 1.25;
}
.round {
  flex: none;
  padding: 0;
}
:disabled,
[aria-disabled='true'] {
  opacity: 0.45;
  cursor: default;
}

.amount .chips {
  gap: 6px;
}
.amount .chip {
  padding-inline: var(--cardGap);
}

.segments {
  flex-wrap: nowrap;
  gap: 0;
  border-radius: var(--pillRadius);
  background: var(--tile);
}
.segments .chip {
  flex: auto;
  padding-block: var(--hair);
  line-height: 1.15;
}
.giving-form .chip[aria-pressed='true'] {
  background: var(--ink);
  color: var(--card);
  font-weight: 700;
}

.field {
  display: grid;
  gap: var(--hair);
}
.field label,
.stepper label {
  font-size: 0.875rem;
  font-weight: 700;
}
.field input {
  height: 3rem;
  /* Clear of the buttons that stick to a sheet's bottom. */
  scroll-margin: 2rem 0 10rem;
}
.input span {
  flex: none;
}

.stepper,
.stepper div {
  display: flex;
  align-items: center;
  gap: var(--hair);
}
.stepper {
  flex-wrap: wrap;
}
.stepper label {
  flex: auto;
  font-size: 1rem;
}
.stepper input {
  width: 3.5rem;
  padding: 0;
  border-radius: var(--fieldRadius);
  font-size: 1.25rem;
  font-weight: 700;
  text-align: center;
}
.stepper input:focus-visible {
  outline: 2px solid var(--ink);
}
.amount .headline {
  align-items: center;
  margin-block: calc(-1 * var(--tight));
}

.error,
.success,
.status {
  display: flex;
  gap: var(--tight);
  font-size: 0.875rem;
  line-height: 1.43;
}
.error {
  color: var(--error);
}
.success {
  color: var(--success);
}
/* An empty live region must stay in the page, or its first words are not announced. */
.error:empty,
.success:empty {
  position: absolute;
}

summary.plain {
  justify-content: start;
  list-style: none;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: '';
  width: 7px;
  height: 7px;
  margin-left: 2px;
  border: solid;
  border-width: 0 1.5px 1.5px 0;
  transform: translateY(-2px) rotate(45deg);
}
[open] > summary::after {
  transform: translateY(2px) rotate(225deg);
}

.selectable {
  padding: var(--tight) var(--cardGap);
  border-radius: var(--fieldRadius);
  background: var(--tile);
  color: var(--inkSoft);
  font-size: 0.75rem;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  user-select: all;
}
