export const EQUIPMENT_ROUTES = {
  Scan: () => require('../Scan/ScanScreen').ScanScreen,
  MyEquipment: () => require('../MyEquipment/MyEquipmentScreen').MyEquipmentScreen,
  EquipmentEditor: () => require('../EquipmentEditor/EquipmentEditorScreen').EquipmentEditorScreen,
};
