export async function addSampleProjects() {}
