const HEADER_LINE =
  'Name,Manufacturer,STC,I_sc_ref,V_oc_ref,I_mp_ref,V_mp_ref,alpha_sc,beta_oc,gamma_r';
const POWER_CLASS_COUNT = 10;
const MODULES_PER_MANUFACTURER = 100;

function createRow(rowIndex) {
  const manufacturer = `Example Solar ${Math.floor(rowIndex / MODULES_PER_MANUFACTURER)}`;
  const series = Math.floor(rowIndex / POWER_CLASS_COUNT)
    .toString(36)
    .toUpperCase();
  const pmaxW = 410 + 5 * (rowIndex % POWER_CLASS_COUNT);
  const impA = (pmaxW / 33.5).toFixed(2);
  const iscA = (impA * 1.06).toFixed(2);
  const name = `${manufacturer} EX${series}-${pmaxW}N`;
  return [name, manufacturer, pmaxW, iscA, 40.2, impA, 33.5, 0.0063, -0.1005, -0.29].join(',');
}

/** Returns a CEC module list of rowCount fictional modules. */
export function createModuleListCsv(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => createRow(rowIndex));
  return [HEADER_LINE, ...rows].join('\n');
}
