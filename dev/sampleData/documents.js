export async function addSampleDocuments() {}
