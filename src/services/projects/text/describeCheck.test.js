import fc from 'fast-check';
import { systemArbitrary } from '../../../../test/systemArbitraries';
import {
  buildInverterEquipment,
  buildSystem,
  buildSystemWithInverter,
} from '../../../../dev/sampleData/systemBuilders';
import { findCheck } from '../../../../test/findCheck';
import { getI18n } from '../../i18n/getI18n';
import { LANGUAGES } from '../../i18n/languages';
import { checkSystem } from '../checkSystem';
import { describeChain } from './describeChain';
import { describeCheck } from './describeCheck';
import { describeFindings } from './describeFindings';

const english = getI18n('en');

function describeByCode(system, code) {
  return describeCheck(findCheck(system, code), system, english);
}

describe('describeCheck', () => {
  it('does not show a value just above its limit as equal to it', () => {
    const system = buildSystemWithInverter({
      equipment: buildInverterEquipment({ maxAcCurrentA: 40.01 }),
    });

    expect(describeByCode(system, 'mainFuse')).toMatchObject({
      valueText: '40.1\u00a0A',
      limitText: 'max. 40\u00a0A',
    });
  });

  it('does not show a value just within its limit as above it', () => {
    const system = buildSystemWithInverter({
      equipment: buildInverterEquipment({ maxDcVoltageV: 301.39 }),
    });

    expect(describeByCode(system, 'coldVoc')).toMatchObject({
      valueText: '301.4\u00a0V',
      limitText: 'max. 301.4\u00a0V',
    });
  });

  it('names the missing value of a check that did not run', () => {
    const system = buildSystem({ supply: { mainFuseA: null } });

    expect(describeByCode(system, 'mainFuse')).toMatchObject({
      statusLabel: 'Not checked',
      message: 'Missing: Main fuse',
    });
  });
});

describe('the message of a failed breakerRating', () => {
  it.each([
    [{ breakerA: 25 }, /needs a breaker of at least 27\.2.A/],
    [{ breakerA: 40, maxBreakerA: 32 }, /allows a breaker of at most 32.A/],
  ])('names the violated limit for %j', (inverterFields, expectedPattern) => {
    const system = buildSystemWithInverter(inverterFields);

    const { message } = describeCheck(findCheck(system, 'breakerRating'), system, english);

    expect(message).toMatch(expectedPattern);
  });
});

describe('describeFindings', () => {
  it('joins the checks that one fix resolves, and gives the effect of that fix', () => {
    const system = buildSystemWithInverter({ acCable: { crossSectionMm2: 2.5 } });

    const { checks } = checkSystem(system);

    expect(describeFindings({ checks, system, maxCount: 3 }, english)).toMatchObject([
      {
        title: 'Voltage rise is above 1%.',
        message: '10\u00a0mm² brings it to 0.74%. The breaker is too large to protect this cable.',
        fixLabel: 'Use 10\u00a0mm²',
      },
    ]);
  });
});

describe('describeChain', () => {
  it('does not show a passing rise on the badge of an overloaded cable', () => {
    const system = buildSystemWithInverter({ acCable: { crossSectionMm2: 1.5, lengthM: 1 } });

    const { nodes } = describeChain(system, checkSystem(system).checks, english).branches[0];

    expect(nodes.find(({ stage }) => stage === 'acCable')).toMatchObject({
      status: 'fail',
      badgeLabel: 'Fails',
    });
  });
});

describe('the texts of arbitrary systems', () => {
  it.each(LANGUAGES)('contain no key, NaN or undefined in %s', (language) => {
    const i18n = getI18n(language);
    fc.assert(
      fc.property(systemArbitrary, (system) => {
        const { checks } = checkSystem(system);
        const texts = [
          checks.map((check) => describeCheck(check, system, i18n)),
          describeChain(system, checks, i18n),
          describeFindings({ checks, system, maxCount: checks.length }, i18n),
        ];

        expect(JSON.stringify(texts)).not.toMatch(/projects\.|NaN|undefined|∞/);
      }),
      { seed: 50549, numRuns: 100 },
    );
  });
});
