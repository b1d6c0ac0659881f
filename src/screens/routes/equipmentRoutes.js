export const EQUIPMENT_ROUTES = {};
