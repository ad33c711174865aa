/** For each giver, the people that they may give to. */
export type Allowed = ReadonlyMap<string, ReadonlySet<string>>;

/** Each receiver's giver. */
export type Matching = Map<string, string>;

/**
 * Gives `giver` the first of `choices` whose holder, if any, can be moved along (an augmenting
 * path), and returns it. On failure `matching` is unchanged. Each receiver is tried only once:
 * those in `closed` are skipped, and those tried are added to it.
 */
function place(
  giver: string,
  choices: Iterable<string>,
  search: { allowed: Allowed; matching: Matching; closed: Set<string> },
): string | undefined {
  const { allowed, matching, closed } = search;
  for (const receiver of choices) {
    if (closed.has(receiver)) continue;
    closed.add(receiver);
    const holder = matching.get(receiver);
    if (holder === undefined || place(holder, allowed.get(holder) ?? [], search) !== undefined) {
      matching.set(receiver, giver);
      return receiver;
    }
  }
  return undefined;
}

/** Some valid assignment of everybody, or nothing when there is none. */
export function findMatching(allowed: Allowed): Matching | undefined {
  const matching: Matching = new Map();
  for (const [giver, choices] of allowed) {
    const receiver = place(giver, choices, { allowed, matching, closed: new Set() });
    if (receiver === undefined) return undefined;
  }
  return matching;
}

/**
 * Rearranges a complete `matching`: each giver in turn keeps the first of their choices that still
 * leaves a receiver for everybody after them. This is backtracking with each dead end pruned.
 */
export function chooseInTurn(
  turns: Iterable<readonly [giver: string, choices: readonly string[]]>,
  allowed: Allowed,
  matching: Matching,
) {
  const kept = new Set<string>();
  for (const [giver, choices] of turns) {
    for (const [receiver, holder] of matching) if (holder === giver) matching.delete(receiver);
    const receiver = place(giver, choices, { allowed, matching, closed: new Set(kept) });
    if (receiver !== undefined) kept.add(receiver);
  }
}
