export const EQUIPMENT_ROUTES = {
  Scan: () => require('../Scan/ScanScreen').ScanScreen,
};
