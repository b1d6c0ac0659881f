/** The ListRow icon, tone and title of each kind of record in a backup, in display order. */
export function getRecordKindRows(t) {
  return [
    { kind: 'projects', icon: 'home-outline', tone: 'solar', title: t('backup.kinds.projects') },
    {
      kind: 'calculations',
      icon: 'calculator-variant-outline',
      tone: 'electrical',
      title: t('backup.kinds.calculations'),
    },
    {
      kind: 'equipment',
      icon: 'solar-panel',
      tone: 'electrical',
      title: t('backup.kinds.equipment'),
    },
    { kind: 'documents', icon: 'file-document-outline', tone: null, title: t('documents.title') },
  ];
}
