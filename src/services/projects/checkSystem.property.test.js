import fc from 'fast-check';
import * as v from 'valibot';
import { systemArbitrary } from '../../../test/systemArbitraries';
import { applyFix } from './applyFix';
import { isViolated } from './checks/createCheck';
import { checkSystem } from './checkSystem';
import { getModuleCount } from './systemModel';
import { systemSchema } from './systemSchema';

const RUN_OPTIONS = { seed: 62446, numRuns: 300 };

function listFixableChecks(system) {
  return checkSystem(system).checks.filter((check) => check.fix !== null);
}

function countModules(system) {
  return getModuleCount(system.inverters.flatMap((inverter) => inverter.inputs));
}

/** An Isc failure may leave the warning that only 1.25 × Isc exceeds the rating. */
function isResolved(before, after) {
  const isIscMarginWarning =
    before.code === 'inputIsc' && before.status === 'fail' && after?.status === 'warning';
  return after === undefined || !isViolated(after) || isIscMarginWarning;
}

describe('checkSystem over arbitrary systems', () => {
  it('returns only finite numbers', () => {
    fc.assert(
      fc.property(systemArbitrary, (system) => {
        const { checks, arrayKwp, acPowerKw, dcAcRatio } = checkSystem(system);
        const numbers = [
          arrayKwp,
          acPowerKw,
          dcAcRatio,
          ...checks.flatMap(({ value, min, max }) => [value, min, max]),
        ];

        expect(numbers.filter((number) => number !== null && !Number.isFinite(number))).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });

  it('gives each check a unique id', () => {
    fc.assert(
      fc.property(systemArbitrary, (system) => {
        const { checks } = checkSystem(system);

        expect(new Set(checks.map(({ id }) => id)).size).toBe(checks.length);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('applyFix over arbitrary systems', () => {
  it('resolves the check that offered the fix', () => {
    fc.assert(
      fc.property(systemArbitrary, (system) => {
        const unresolvedChecks = listFixableChecks(system).filter((check) => {
          const { checks } = checkSystem(applyFix(system, check.fix));
          return !isResolved(
            check,
            checks.find(({ id }) => id === check.id),
          );
        });

        expect(unresolvedChecks).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });

  it('returns a system that satisfies systemSchema', () => {
    fc.assert(
      fc.property(systemArbitrary, (system) => {
        for (const { fix } of listFixableChecks(system)) {
          expect(v.safeParse(systemSchema, applyFix(system, fix)).issues).toBeUndefined();
        }
      }),
      RUN_OPTIONS,
    );
  });

  it('keeps every module when it splits strings or a branch', () => {
    fc.assert(
      fc.property(systemArbitrary, (system) => {
        const splitChecks = listFixableChecks(system).filter(({ fix }) =>
          fix.code.startsWith('split'),
        );
        for (const { fix } of splitChecks) {
          expect(countModules(applyFix(system, fix))).toBe(countModules(system));
        }
      }),
      RUN_OPTIONS,
    );
  });
});
