import { SLOT_REFERENCE } from "@/words/generateWord";

/** Returns every string that `pattern` can produce from `slots`. */
export function expandPattern(pattern, slots) {
  // split() with a capture group alternates literal text and slot names.
  return pattern.split(SLOT_REFERENCE).reduce(
    (prefixes, part, index) => {
      const values = index % 2 === 0 ? [part] : slots[part];
      if (!values)
        throw new Error(
          `pattern "${pattern}" references undefined slot "${part}"`,
        );
      return prefixes.flatMap((prefix) =>
        values.map((value) => prefix + value),
      );
    },
    [""],
  );
}

/** Returns the set of distinct outputs of `pack`. */
export function expandPack(pack) {
  return new Set(
    pack.patterns.flatMap((pattern) => expandPattern(pattern, pack.slots)),
  );
}
