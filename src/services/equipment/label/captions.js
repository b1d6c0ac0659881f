/**
 * Captions of rating labels in nl, en, es, de and pt. Each pattern is tested against lower-case
 * letters without spaces or diacritics, because OCR drops both. [il] accepts I misread as l.
 * The first match wins, so a caption precedes any that it contains ("Voltage at Pmax", "Pmax").
 */

const VOLTAGE = /volta|spann|tens[aie]/;
const CURRENT = /current|stroo?m|corr?i?ente/;
const POWER = /power|leistung|vermogen|potencia/;
const SHORT_CIRCUIT = /shortcirc|kurzschl|kortsluit|c[ou]rtocirc|[il]sc(pv|max)*a?$/;
const OPEN_CIRCUIT = /opencirc|leerlauf|openklem|nullast|abi?erto|[uv]oc[a-z]{0,3}$/;
const STORAGE = /bat+er|akku|accu|charg|lade|laad|carga|backup|^eps/;
const MAXIMUM = /max/;
const RATED = /rated|nom|nenn|bemessung/;
const AC_SIDE = /output|ausgang|uitgang|sal?ida|^(max|rated|nomina+le?)?ac|[ipuv]ac|ca$/;
const DC_SIDE = /input|eingang|ingang|entrada|dc|pv|fv|cc/;

function defineCaption(key, unit, ...patterns) {
  return { key, unit, patterns };
}

export const MODULE_CAPTIONS = [
  defineCaption('tolerance', 'W', /toleran|sort(ing|ierung)|binning/),
  defineCaption('maxSystemVoltageV', 'V', /s[yi]stee?m/),
  defineCaption('maxSeriesFuseA', 'A', /fus[ei]|ruckstrom|sicherung|zekering|overcurr|belastbar/),
  defineCaption('vocV', 'V', OPEN_CIRCUIT),
  defineCaption('iscA', 'A', SHORT_CIRCUIT),
  defineCaption('vmpV', 'V', VOLTAGE),
  defineCaption('impA', 'A', CURRENT),
  defineCaption('vmpV', 'V', /[uv](mpp?|pm(ax)?)v?$/),
  defineCaption('impA', 'A', /[il](mpp?|pm)a?$|^[il]pmax/),
  defineCaption('pmaxW', 'W', POWER),
  defineCaption('pmaxW', 'W', /p(max|mpp?|nom)/),
];

export const INVERTER_CAPTIONS = [
  defineCaption('otherRange', 'V', /full(load|power)|voll+ast|plena/),
  defineCaption('otherRange', 'V', STORAGE, VOLTAGE),
  defineCaption('storage', null, STORAGE),
  defineCaption('maxIscPerMpptA', 'A', SHORT_CIRCUIT),
  defineCaption('maxAcCurrentA', 'A', MAXIMUM, AC_SIDE, CURRENT),
  defineCaption('maxAcCurrentA', 'A', /[il]acmax/),
  defineCaption('maxInputCurrentPerMpptA', 'A', MAXIMUM, DC_SIDE, CURRENT),
  defineCaption('maxInputCurrentPerMpptA', 'A', /(^|[^v])[il]d[ce]max/),
  defineCaption('otherCurrent', 'A', CURRENT),
  defineCaption('mpptCount', null, /(number|noof|anzahl|aantal|numero).*mpp/),
  defineCaption('mpptRange', 'V', /mpp/),
  defineCaption('otherRange', 'V', VOLTAGE, /rang[eo]|berei[ck]|faixa|intervalo|gama/),
  defineCaption('startVoltageV', 'V', /start|arranque|partida/),
  defineCaption('otherVoltage', 'V', AC_SIDE, VOLTAGE),
  defineCaption('maxDcVoltageV', 'V', MAXIMUM, DC_SIDE, VOLTAGE),
  defineCaption('maxDcVoltageV', 'V', /[uv](d[ce]|pv)max|[uv]max(dc|pv)/),
  defineCaption('otherVoltage', 'V', VOLTAGE),
  defineCaption('otherVoltage', 'V', /[uv]ac[a-z]?$/),
  defineCaption('otherPower', null, /app?arent|schein|schijn|fa[ck]?tor/),
  defineCaption('acPowerW', 'W', RATED, AC_SIDE, POWER),
  defineCaption('acPowerW', 'W', /pac(r|nom)?w?$/),
  defineCaption('maxPvPowerW', 'W', MAXIMUM, DC_SIDE, POWER),
  defineCaption('otherPower', 'W', POWER),
  defineCaption('frequency', 'Hz', /fre[qc]uen/),
];

/** Returns the first of captions that normalizedText contains, or null. */
export function findCaption(normalizedText, captions) {
  const letters = normalizedText.replace(/[^a-z]/g, '');
  return (
    captions.find(({ patterns }) => patterns.every((pattern) => pattern.test(letters))) ?? null
  );
}
