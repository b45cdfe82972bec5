/** An optional character can be left out without changing the answer, like the zero of "07.". */
export type AnswerCharacter = { character: string; isOptional: boolean };

/** At most one side is missing. */
export type AlignedColumn = { typed?: AnswerCharacter; expected?: AnswerCharacter };

// Two substitutions cost less than two gaps, so swapped digits are marked in place.
const SUBSTITUTION_COST = 2;
const GAP_COST = 3;

export function getColumnCost({ typed, expected }: AlignedColumn): number {
  if (!typed || !expected) return (typed ?? expected)?.isOptional ? 0 : GAP_COST;
  if (typed.character === expected.character) return 0;
  // Only a digit can stand for a digit.
  return /^\d\d$/.test(typed.character + expected.character) ? SUBSTITUTION_COST : Infinity;
}

type Alignment = { cost: number; columns: AlignedColumn[] };

/** Returns the alignment with the lowest edit cost. Ties put the gaps last, where typing stopped or ran on. */
export function alignCharacters(typed: AnswerCharacter[], expected: AnswerCharacter[]): AlignedColumn[] {
  const cache = new Map<string, Alignment>();

  function alignSuffixes(typedIndex: number, expectedIndex: number): Alignment {
    const key = `${typedIndex},${expectedIndex}`;
    const cached = cache.get(key);
    if (cached) return cached;

    const pair = { typed: typed[typedIndex], expected: expected[expectedIndex] };
    const firstColumns: AlignedColumn[] = [];
    if (pair.typed && pair.expected) firstColumns.push(pair);
    if (pair.typed) firstColumns.push({ typed: pair.typed });
    if (pair.expected) firstColumns.push({ expected: pair.expected });

    let best: Alignment = { cost: firstColumns.length === 0 ? 0 : Infinity, columns: [] };
    for (const column of firstColumns) {
      const rest = alignSuffixes(typedIndex + (column.typed ? 1 : 0), expectedIndex + (column.expected ? 1 : 0));
      const cost = getColumnCost(column) + rest.cost;
      if (cost < best.cost) best = { cost, columns: [column, ...rest.columns] };
    }
    cache.set(key, best);
    return best;
  }

  return alignSuffixes(0, 0).columns;
}
