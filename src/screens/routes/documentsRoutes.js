export const DOCUMENTS_ROUTES = {
  Documents: () => require('../Documents/DocumentsScreen').DocumentsScreen,
  DocumentViewer: () => require('../DocumentViewer/DocumentViewerScreen').DocumentViewerScreen,
  RenameDocument: () => require('../RenameDocument/RenameDocumentScreen').RenameDocumentScreen,
  Backup: () => require('../Backup/BackupScreen').BackupScreen,
  Restore: () => require('../Restore/RestoreScreen').RestoreScreen,
};
