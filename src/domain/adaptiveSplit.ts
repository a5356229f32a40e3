interface SubjectPool {
  weight: number;
  availableCount: number;
}

type Allocation<Pool> = Pool & { allocatedCount: number };

/** Subjects without a question rank first, then those with the highest Sainte-Laguë quotient. */
function comparePriority(
  left: Allocation<SubjectPool>,
  right: Allocation<SubjectPool>,
): number {
  return (
    Number(left.allocatedCount > 0) - Number(right.allocatedCount > 0) ||
    right.weight / (2 * right.allocatedCount + 1) -
      left.weight / (2 * left.allocatedCount + 1)
  );
}

/** Splits `count` in proportion to weight, with at least one each while `count` allows. */
export function splitQuestionCount<Pool extends SubjectPool>(
  pools: readonly Pool[],
  count: number,
): Allocation<Pool>[] {
  const allocations = pools.map(pool => ({
    ...pool,
    allocatedCount: 0,
  }));
  for (let total = 0; total < count; total += 1) {
    const [nextAllocation] = allocations
      .filter(
        ({ allocatedCount, availableCount }) => allocatedCount < availableCount,
      )
      .sort(comparePriority);
    if (!nextAllocation) {
      break;
    }
    nextAllocation.allocatedCount += 1;
  }
  return allocations;
}
