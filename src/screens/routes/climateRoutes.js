export const CLIMATE_ROUTES = {
  LocationPicker: () => require('../LocationPicker/LocationPickerScreen').LocationPickerScreen,
};
