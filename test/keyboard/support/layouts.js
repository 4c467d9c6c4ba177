import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './java';

const folder = join(ROOT, 'assets', 'layouts');

export const LAYOUTS = readdirSync(folder).map((name) =>
  JSON.parse(readFileSync(join(folder, name), 'utf8')),
);

export const layoutWithId = (id) => LAYOUTS.find((layout) => layout.id === id);

export const keysOf = (layout) => layout.rows.flat();

/** The keys and all their alternatives. */
export const choicesOf = (layout) => keysOf(layout).flatMap((key) => [key, ...key.alternatives]);

/** The names of the fewest keys that lead from one layout to another. */
export const routeBetween = (from, to) => {
  const routes = new Map([[from.id, []]]);
  for (const [id, route] of routes) {
    for (const key of keysOf(layoutWithId(id))) {
      if (key.layout && !routes.has(key.layout)) routes.set(key.layout, [...route, key.name]);
    }
  }
  return routes.get(to.id);
};
