import publicCases from './fixtures/public-cases.json';
import workedExamples from './fixtures/worked-examples.json';

function getFixture(fixtures, id) {
  const fixture = fixtures.find((candidate) => candidate.id === id);
  if (!fixture) {
    throw new RangeError(`id must name a fixture, received ${id}`);
  }
  return fixture;
}

/** Returns { inputs, publishedResult, recomputedResult, sourceUrl } of a published example. */
export function getWorkedExample(id) {
  return getFixture(workedExamples, id);
}

/** Returns { inputs, expectedResult, url } of a public case; inputs merges reported and assumed. */
export function getPublicCase(id) {
  const { inputs, expectedResult, url } = getFixture(publicCases, id);
  return { inputs: { ...inputs.reported, ...inputs.assumed }, expectedResult, url };
}

/** Returns how far actual is from expected, in percent of expected. */
export function getDeviationPercent(actual, expected) {
  return Math.abs(actual / expected - 1) * 100;
}

export function convertFeetToMetres(lengthFt) {
  return lengthFt * 0.3048;
}
