/** The ListRow icon, tone and title of each kind of record in a backup, in display order. */
export function getRecordKindRows(t) {
  return [
    {
      kind: 'projects',
      icon: 'folder-home-outline',
      tone: 'solar',
      title: t('common.home.projects'),
    },
    {
      kind: 'calculations',
      icon: 'calculator-variant-outline',
      tone: 'electrical',
      title: t('backup.calculations'),
    },
    {
      kind: 'equipment',
      icon: 'toolbox-outline',
      tone: 'electrical',
      title: t('common.home.myEquipment'),
    },
    {
      kind: 'documents',
      icon: 'file-document-multiple-outline',
      tone: null,
      title: t('common.home.documents'),
    },
  ];
}
