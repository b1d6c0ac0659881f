export const PROJECTS_ROUTES = {};
