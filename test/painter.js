// Follows a guide with no use of the app's geometry. Every point is found again by crossing two strokes; the guide's
// coordinates only choose between two crossings, and say how far a stroke runs.
const gap = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** A stroke as k(x² + y²) + ax + by + c = 0, so that lines and circles cross by one rule. */
const equationOf = ({ pin, radius, p, q }) =>
  pin
    ? [1, -2 * pin[0], -2 * pin[1], pin[0] ** 2 + pin[1] ** 2 - radius ** 2]
    : [0, q[1] - p[1], p[0] - q[0], q[0] * p[1] - p[0] * q[1]];

function crossings(first, second) {
  const [one, other] = [first, second].map(equationOf).sort((u, v) => v[0] - u[0]);
  const [, a, b, c] = other.map((value, i) => value - other[0] * one[i]);
  const foot = [(-a * c) / (a * a + b * b), (-b * c) / (a * a + b * b)];
  const run = [-b / Math.hypot(a, b), a / Math.hypot(a, b)];
  const linear = one[1] * run[0] + one[2] * run[1];
  const constant = one[0] * (foot[0] ** 2 + foot[1] ** 2) + one[1] * foot[0] + one[2] * foot[1] + one[3];
  const root = Math.sqrt(linear ** 2 - 4 * constant);
  const reaches = one[0] ? [(-linear + root) / 2, (-linear - root) / 2] : [-constant / linear];
  return reaches.map((t) => [foot[0] + t * run[0], foot[1] + t * run[1]]);
}

/** `fromRule` turns a step into the opening that is set on the rule, as a fraction of the radius. */
export function follow(steps, fromRule) {
  const [points, strokes] = [new Map(), new Map()];
  let [opening, setFor] = [];
  for (const step of steps) {
    // The compass is set at the step's first arc, by when the points that set it exist.
    let toSet = step.openingFrom || !(Math.abs(step.radiusLength - setFor) < 1e-9);
    for (const { type, id, name, at, on, center, through, start, end } of step.newElements) {
      if (type === 'arc' && toSet) {
        opening = step.openingFrom ? gap(...step.openingFrom.map((end) => points.get(end))) : fromRule(step);
        [toSet, setFor] = [false, step.radiusLength];
      }
      if (type === 'arc') strokes.set(id, { pin: points.get(center), radius: opening, start, end });
      if (type === 'line') strokes.set(id, { p: points.get(through[0]), q: points.get(through[1]), start, end });
      if (type !== 'point') continue;
      if (points.has(name)) throw new Error(`Two points are called ${name}`);
      const found =
        points.size < 2 ? [[0, points.size ? -opening : 0]] : crossings(...on.map((key) => strokes.get(key)));
      points.set(name, found.sort((u, v) => gap(u, at) - gap(v, at))[0]);
    }
  }
  return { points, strokes: [...strokes.values()] };
}

/** Whether the drawn part of some stroke passes through a point. */
export const isDrawn = (strokes, point) =>
  strokes.some(({ pin, radius, start, end }) => {
    if (!pin) return gap(start, point) + gap(point, end) - gap(start, end) < 1e-9;
    if (Math.abs(gap(pin, point) - radius) > 1e-6) return false;
    if (!start) return true;
    const past = (to) => Math.atan2(to[1] - pin[1], to[0] - pin[0]) - Math.atan2(start[1] - pin[1], start[0] - pin[0]);
    const round = (radians) => (radians + 1e-6 + 4 * Math.PI) % (2 * Math.PI);
    return round(past(point)) <= round(past(end)) + 1e-6;
  });
