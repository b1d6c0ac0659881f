export const PROJECTS_ROUTES = {
  Projects: () => require('../Projects/ProjectsScreen').ProjectsScreen,
  NewProject: () => require('../ProjectDetails/NewProjectScreen').NewProjectScreen,
  ProjectDetails: () => require('../ProjectDetails/ProjectDetailsScreen').ProjectDetailsScreen,
  Project: () => require('../Project/ProjectScreen').ProjectScreen,
  SystemChecks: () => require('../SystemChecks/SystemChecksScreen').SystemChecksScreen,
  CheckDetail: () => require('../CheckDetail/CheckDetailScreen').CheckDetailScreen,
  InverterInputs: () => require('../InverterInputs/InverterInputsScreen').InverterInputsScreen,
  SystemEditor: () => require('../SystemEditor/SystemEditorScreen').SystemEditorScreen,
  SuggestLayout: () => require('../SuggestLayout/SuggestLayoutScreen').SuggestLayoutScreen,
};
