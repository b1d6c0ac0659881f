import { MODULE_CAPTIONS } from './captions';
import { findReadings, hasRowSkew } from './findReadings';
import { getOnlyValue } from './getOnlyValue';
import { isInWindow } from './isInWindow';
import { isRatingConfirmed } from './isRatingConfirmed';
import { findAssignments, isLegible } from './moduleAssignments';
import { getCandidates } from './moduleCandidates';
import { getModelNumbers, readModelName } from './readModelName';

const FUSE_RATINGS_A = [10, 12, 15, 16, 20, 25, 30, 35, 40];
const SYSTEM_VOLTAGES_V = [600, 1000, 1500];
const FUSE_TO_ISC_WINDOW = [1.25, 3.6];
/** Matches a quantity with a letter among its digits: "1O00 V", "B.56 A", "32S W". */
const MISREAD_DIGIT_PATTERN = /[\s:](\d[\d.,]*[a-z][\d.,]*|[a-z][.,]?\d[\d.,]*) ?[vaw]p?(\s|$)/i;
// One more rating outweighs all captions together, as row skew displaces captions.
const RATING_SCORE = 20;

/** The power class in the model name is a second printing of Pmax. */
function getPowerCandidates(readings, modelNumbers) {
  const printedPowers = getCandidates(readings, 'W')
    .filter(({ value, reading }) => Number.isInteger(value) || reading.unit === 'W')
    .map((candidate) =>
      candidate.reading.isIntact && modelNumbers.includes(candidate.value)
        ? { ...candidate, quality: 'clean', isInModel: true }
        : candidate,
    );
  const modelPowers = modelNumbers.map((value) => ({
    value,
    quality: 'weak',
    reading: { numbers: [String(value)], unit: null },
    isInModel: true,
  }));
  return printedPowers.some(({ isInModel }) => isInModel)
    ? printedPowers
    : [...printedPowers, ...modelPowers];
}

function getCandidatesByKey(readings, modelNumbers) {
  const voltages = getCandidates(readings, 'V');
  const currents = getCandidates(readings, 'A').filter(
    ({ reading }) => !FUSE_RATINGS_A.map(String).includes(reading.numbers[0]),
  );
  const powers = getPowerCandidates(readings, modelNumbers);
  return { pmaxW: powers, impA: currents, iscA: currents, vmpV: voltages, vocV: voltages };
}

function scoreAssignment(assignment, isSkewed) {
  return Object.entries(assignment).reduce((score, [key, candidate]) => {
    const { unit, caption } = candidate.reading;
    const evidence = [
      isLegible(candidate),
      !isSkewed && unit !== null && caption?.key === key,
      candidate.isInModel,
    ];
    return score + RATING_SCORE + evidence.filter(Boolean).length;
  }, 0);
}

function findBestAssignments(candidatesByKey, isSkewed) {
  const assignments = findAssignments(candidatesByKey);
  const scores = assignments.map((assignment) => scoreAssignment(assignment, isSkewed));
  const bestScore = scores.reduce((best, score) => Math.max(best, score));
  return assignments.filter((assignment, index) => scores[index] === bestScore);
}

function readStandardValue(readings, key, unit, standardValues) {
  const values = readings
    .filter((reading) => reading.isIntact)
    .filter((reading) => (reading.unit ? reading.unit === unit : reading.caption?.key === key))
    .flatMap(({ numbers }) => numbers.filter((number) => /^\d+$/.test(number)).map(Number));
  return getOnlyValue(values.filter((value) => standardValues.includes(value)));
}

function readFuseRating(readings, iscA) {
  const fuseA = readStandardValue(readings, 'maxSeriesFuseA', 'A', FUSE_RATINGS_A);
  return isInWindow(fuseA / iscA, FUSE_TO_ISC_WINDOW) ? fuseA : null;
}

/**
 * Returns the ratings in the OCR text of a module label. A value that is missing, ambiguous or not
 * confirmed by another value is null.
 *
 * Numbers are assigned to ratings by their physical relations (Vmp × Imp ≈ Pmax, Vmp / Voc,
 * Imp / Isc). Captions only break ties, because a skewed photo pairs them with the wrong row.
 */
export function readModuleValues(text) {
  const model = readModelName(text) ?? '';
  const ratingText = text.replace(model, '');
  const readings = findReadings(ratingText, MODULE_CAPTIONS);
  const candidatesByKey = getCandidatesByKey(readings, getModelNumbers(model));
  const assignments = findBestAssignments(candidatesByKey, hasRowSkew(readings));
  const label = { candidatesByKey, hasMisreadDigit: MISREAD_DIGIT_PATTERN.test(ratingText) };

  function readRating(key) {
    const value = getOnlyValue(assignments.map((assignment) => assignment[key]?.value ?? null));
    const isOffered =
      value !== null && assignments.some((assignment) => isRatingConfirmed(assignment, key, label));
    return isOffered ? value : null;
  }

  const iscA = readRating('iscA');
  return {
    pmaxW: readRating('pmaxW'),
    vocV: readRating('vocV'),
    vmpV: readRating('vmpV'),
    iscA,
    impA: readRating('impA'),
    maxSeriesFuseA: readFuseRating(readings, iscA),
    maxSystemVoltageV: readStandardValue(readings, 'maxSystemVoltageV', 'V', SYSTEM_VOLTAGES_V),
  };
}
