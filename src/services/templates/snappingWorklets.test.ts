import { dragLayer, findDragTarget, findLayerAt } from '@boothline/domain';

interface Worklet {
  __workletHash?: number;
  __closure?: Record<string, Worklet | undefined>;
}

/** Returns the name of each captured value, at any depth, that is not an initialised worklet. */
function findNonWorklets(name: string, worklet: Worklet | undefined): string[] {
  if (!worklet?.__workletHash) return [name];
  return Object.entries(worklet.__closure ?? {}).flatMap(([key, value]) =>
    findNonWorklets(key, value),
  );
}

// A browser and Jest run worklets as plain functions, so only a phone would crash on one of these.
test.each(Object.entries({ dragLayer, findDragTarget, findLayerAt }))(
  '%s calls only worklets',
  (name, worklet) => {
    expect(findNonWorklets(name, worklet as Worklet)).toEqual([]);
  },
);
