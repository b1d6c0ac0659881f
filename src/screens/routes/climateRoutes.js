export const CLIMATE_ROUTES = {};
