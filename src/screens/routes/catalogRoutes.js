export const CATALOG_ROUTES = {
  EquipmentPicker: () => require('../EquipmentPicker/EquipmentPickerScreen').EquipmentPickerScreen,
};
