export async function addSampleEquipment() {}
