export const CATALOG_ROUTES = {
  Search: () => require('../Search/SearchScreen').SearchScreen,
  SpecSheet: () => require('../SpecSheet/SpecSheetScreen').SpecSheetScreen,
  EquipmentPicker: () => require('../EquipmentPicker/EquipmentPickerScreen').EquipmentPickerScreen,
};
