export async function addSampleCalculations() {}
