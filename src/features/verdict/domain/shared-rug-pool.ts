import type { Rug } from '@/features/wardrobe/domain/rug';

/**
 * The rugs that any horse may be given. Among those with the same fill and waterproofing,
 * findMatchingRug prefers the lowest id, so only that one needs to be offered. This keeps the
 * cost of a match independent of the size of the wardrobe.
 */
export function createSharedRugPool(rugs: readonly Rug[]) {
  const stacksByKind = new Map<string, Rug[]>();
  for (const rug of rugs) {
    const stack = stacksByKind.get(getKind(rug));
    if (stack) stack.push(rug);
    else stacksByKind.set(getKind(rug), [rug]);
  }
  const stacks = [...stacksByKind.values()];
  stacks.forEach((stack) => stack.sort((first, second) => (first.id < second.id ? 1 : -1)));

  return {
    listCandidates: (): Rug[] => stacks.flatMap((stack) => stack.slice(-1)),
    /** Does nothing unless `rug` is a current candidate. */
    withdrawRug(rug: Rug): void {
      const stack = stacksByKind.get(getKind(rug));
      if (stack?.at(-1) === rug) stack.pop();
    },
  };
}

function getKind({ fillG, waterproof }: Rug): string {
  return `${fillG} ${waterproof}`;
}
