export const CATALOG_ROUTES = {};
