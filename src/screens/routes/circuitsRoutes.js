export const CIRCUITS_ROUTES = {};
