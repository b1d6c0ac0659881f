export const PLATFORM_ROUTES = {
  StringTest: () => require('../StringTest/StringTestScreen').StringTestScreen,
  TestDetails: () => require('../TestDetails/TestDetailsScreen').TestDetailsScreen,
};
