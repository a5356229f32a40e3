const AXIS_STEP = 20;
const MAX_AXIS_START = 60;

/** The percent range of the accuracy chart: up to 100, from a round number below the lowest value. */
export function computeAccuracyAxis(percents: number[]): [number, number] {
  const lowestPercent = percents.reduce(
    (lowest, percent) => Math.min(lowest, percent),
    100,
  );
  const axisStart = Math.floor((lowestPercent - 1) / AXIS_STEP) * AXIS_STEP;
  return [Math.max(0, Math.min(axisStart, MAX_AXIS_START)), 100];
}
