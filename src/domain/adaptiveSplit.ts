export interface SubjectSupply {
  weight: number;
  availableCount: number;
}

type Allocation<Supply> = Supply & { allocatedCount: number };

/** Subjects without a question rank first, then those with the highest Sainte-Laguë quotient. */
function comparePriority(
  left: Allocation<SubjectSupply>,
  right: Allocation<SubjectSupply>,
): number {
  return (
    Number(left.allocatedCount > 0) - Number(right.allocatedCount > 0) ||
    right.weight / (2 * right.allocatedCount + 1) -
      left.weight / (2 * left.allocatedCount + 1)
  );
}

/** Splits `count` in proportion to weight, with at least one each while `count` allows. */
export function splitQuestionCount<Supply extends SubjectSupply>(
  supplies: readonly Supply[],
  count: number,
): Allocation<Supply>[] {
  const allocations = supplies.map(supply => ({
    ...supply,
    allocatedCount: 0,
  }));
  for (let total = 0; total < count; total += 1) {
    const [recipient] = allocations
      .filter(
        ({ allocatedCount, availableCount }) => allocatedCount < availableCount,
      )
      .sort(comparePriority);
    if (!recipient) {
      break;
    }
    recipient.allocatedCount += 1;
  }
  return allocations;
}
