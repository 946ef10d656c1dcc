export const SLOT_REFERENCE = /\{(\w+)\}/g;

function pickItem(items, getRandom) {
  return items[Math.floor(getRandom() * items.length)];
}

/** Picks a pattern of `pack` uniformly, then fills each slot uniformly. `getRandom` returns [0, 1). */
export function generateWord(pack, getRandom) {
  return pickItem(pack.patterns, getRandom).replace(
    SLOT_REFERENCE,
    (_, slotName) => pickItem(pack.slots[slotName], getRandom),
  );
}

/** Returns an output of `pack` that is not in the set `usedWords`, and adds it to that set. */
export function generateUnusedWord(pack, usedWords, getRandom) {
  let word;
  do {
    word = generateWord(pack, getRandom);
  } while (usedWords.has(word));
  usedWords.add(word);
  return word;
}
