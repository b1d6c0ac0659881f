import { STC_TEMP_C } from '../calculations/moduleVoltage';
import { convertToRadians } from './angles';
import { getSky } from './sky';
import {
  DAY_TYPE_COUNT,
  HOURS_PER_DAY,
  createHourlySeries,
  getMonthStartIndex,
} from './typicalYear';

/** PVWatts default (Dobos 2014). It includes 3% for shading and excludes the inverter. */
export const SYSTEM_LOSS_PERCENT = 14.08;

const ALBEDO = 0.2;
const STC_IRRADIANCE_W_PER_M2 = 1000;
const POWER_COEFFICIENT_PER_K = -0.0037;
// Reflection at the glass (Martin and Ruiz 2001).
const ANGULAR_LOSS_COEFFICIENT = 0.16;
const NORMAL_TRANSMITTANCE = 1 - Math.exp(-1 / ANGULAR_LOSS_COEFFICIENT);
const SKY_TRANSMITTANCE = 0.955;
const GROUND_TRANSMITTANCE = 0.92;
// Sandia cell temperature model (King et al. 2004): open rack and close roof mount.
const HEATING_COEFFICIENTS = {
  ventilated: { a: -3.56, b: -0.075, deltaTempK: 3 },
  unventilated: { a: -2.98, b: -0.0471, deltaTempK: 1 },
};

function calculateHeatingKPerIrradiance(mounting, windSpeedMs) {
  const { a, b, deltaTempK } = HEATING_COEFFICIENTS[mounting];
  return Math.exp(a + b * windSpeedMs) + deltaTempK / STC_IRRADIANCE_W_PER_M2;
}

/** Adds the DC power of roofFace to the hourly series dcPowerKw. Irradiances are in W/m². */
function addRoofFacePower(dcPowerKw, roofFace, { sky, heatingKPerIrradiance, lossFactor }) {
  const tilt = convertToRadians(roofFace.tiltDeg);
  const azimuth = convertToRadians(roofFace.azimuthDeg);
  const sinTilt = Math.sin(tilt);
  const normalUp = Math.cos(tilt);
  const normalEast = sinTilt * Math.sin(azimuth);
  const normalNorth = sinTilt * Math.cos(azimuth);
  const skyViewFactor = (1 + normalUp) / 2;
  const groundFactor = ALBEDO * (1 - skyViewFactor);
  const kwPerIrradiance = (roofFace.kwp * lossFactor) / STC_IRRADIANCE_W_PER_M2;

  sky.forEach((daylightHours, monthIndex) => {
    const monthStartIndex = getMonthStartIndex(monthIndex);
    for (const { sun, airTempC, componentsByDayType } of daylightHours) {
      const cosIncidence = Math.max(
        0,
        normalUp * sun.up + normalEast * sun.east + normalNorth * sun.north,
      );
      const beamTransmittance =
        (1 - Math.exp(-cosIncidence / ANGULAR_LOSS_COEFFICIENT)) / NORMAL_TRANSMITTANCE;

      for (let dayType = 0; dayType < DAY_TYPE_COUNT; dayType += 1) {
        const { global, beamNormal, isotropic, circumsolarNormal, horizon } =
          componentsByDayType[dayType];
        const beam = beamNormal * cosIncidence;
        const diffuse = Math.max(
          0,
          isotropic * skyViewFactor + circumsolarNormal * cosIncidence + horizon * sinTilt,
        );
        const ground = global * groundFactor;
        const transmitted =
          beam * beamTransmittance + diffuse * SKY_TRANSMITTANCE + ground * GROUND_TRANSMITTANCE;
        const cellTempC = airTempC + (beam + diffuse + ground) * heatingKPerIrradiance;
        const temperatureFactor = 1 + POWER_COEFFICIENT_PER_K * (cellTempC - STC_TEMP_C);
        dcPowerKw[monthStartIndex + dayType * HOURS_PER_DAY + sun.hour] +=
          transmitted * temperatureFactor * kwPerIrradiance;
      }
    }
  });
}

/** Returns the hourly series of the total DC power of roofFaces at the inverter input, in kW. */
export function simulateDcPower({ site, roofFaces, shadingLossPercent, mounting }) {
  const conditions = {
    sky: getSky(site),
    heatingKPerIrradiance: calculateHeatingKPerIrradiance(mounting, site.windSpeedMs),
    lossFactor: (1 - SYSTEM_LOSS_PERCENT / 100) * (1 - shadingLossPercent / 100),
  };
  const dcPowerKw = createHourlySeries();
  for (const roofFace of roofFaces) {
    addRoofFacePower(dcPowerKw, roofFace, conditions);
  }
  return dcPowerKw;
}
