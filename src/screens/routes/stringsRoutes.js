export const STRINGS_ROUTES = {};
