export const STRINGS_ROUTES = {
  Optimizer: () => require('../Optimizer/OptimizerScreen').OptimizerScreen,
  OptimizerModule: () => require('../OptimizerModule/OptimizerModuleScreen').OptimizerModuleScreen,
};
