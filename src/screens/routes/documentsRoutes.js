export const DOCUMENTS_ROUTES = {};
