import { ChangeSet } from '@codemirror/state';
import * as fc from 'fast-check';
import { createMatcher, findAll } from '../../hebrew/matching';
import { ropeOf } from '../../notes/edits';
import { rescan, scanLines } from '../../surface/matches';
import { textFrom } from '../support/arbitraries';

test('searching only the changed lines gives the same matches as searching everything', () => {
  const find = createMatcher('אב');
  const text = (length) => textFrom([...'אב\u05b8\n', 'אב'], length);
  fc.assert(
    fc.property(text(30), fc.nat(), fc.nat(5), text(4), (body, at, length, insert) => {
      const from = at % (body.length + 1);
      const changes = ChangeSet.of(
        { from, to: Math.min(body.length, from + length), insert },
        body.length,
      );
      fc.pre(!changes.empty);
      const newDoc = changes.apply(ropeOf(body));
      expect(rescan(find, scanLines(find, ropeOf(body)), { changes, newDoc })).toEqual(
        findAll(find, String(newDoc)),
      );
    }),
    { numRuns: 1000 },
  );
});
