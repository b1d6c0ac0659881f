import { writeProjectFile } from '../projectFiles';
import { readCsvRows } from './readCsvRows';

const MONTH_SUFFIXES = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];

function convertRowToSite(row) {
  const getMonthlyValues = (prefix) => MONTH_SUFFIXES.map((suffix) => row[prefix + suffix]);
  return {
    name: row.name,
    countryCode: row.countryCode,
    region: row.region,
    latitude: row.latitude,
    longitude: row.longitude,
    elevationM: row.elevationM,
    utcOffsetH: row.utcOffsetH,
    usesDaylightSaving: row.usesDaylightSaving === 1,
    dailyGlobalKwhPerM2: getMonthlyValues('ghi'),
    dailyDiffuseKwhPerM2: getMonthlyValues('dhi'),
    meanTempC: getMonthlyValues('temp'),
    ghiCentroidOffsetH: row.ghiCentroidOffsetH,
    dailyTempRangeK: row.dailyTempRangeK,
    windSpeedMs: row.windSpeedMs,
    designMinTempC: row.designMinTempC,
    designMinMarginK: row.designMinMarginK,
  };
}

export function buildData() {
  const rows = readCsvRows('data/climate/sites.csv', { dynamicTyping: true });
  writeProjectFile(
    'src/services/climate/generated/sites.json',
    JSON.stringify(rows.map(convertRowToSite)),
  );
}
