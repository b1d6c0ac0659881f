export const PLATFORM_ROUTES = {};
