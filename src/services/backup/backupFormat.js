import * as v from 'valibot';
import { calculationSchema } from '../calculators/calculationSchema';
import { getDocumentFileNames } from '../documents/documentFiles';
import { documentSchema } from '../documents/documentSchema';
import { equipmentSchema, getEquipmentFileNames } from '../equipment/equipmentSchema';
import { projectSchema } from '../projects/projectSchema';
import { storedSettingsSchema } from '../settings/settingsSchema';

export const FORMAT_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/zip';
export const MANIFEST_ENTRY_NAME = 'kilopeak-backup.json';

/** In restore order: a calculation refers to its project. */
export const RECORD_KINDS = [
  { kind: 'projects', schema: projectSchema, getFileNames: () => [] },
  { kind: 'calculations', schema: calculationSchema, getFileNames: () => [] },
  { kind: 'equipment', schema: equipmentSchema, getFileNames: getEquipmentFileNames },
  { kind: 'documents', schema: documentSchema, getFileNames: getDocumentFileNames },
];

/** Returns an object with getValue(recordKind) under the name of each kind. */
export function mapRecordKinds(getValue) {
  return Object.fromEntries(
    RECORD_KINDS.map((recordKind) => [recordKind.kind, getValue(recordKind)]),
  );
}

/** The records are validated one by one, so that a large backup does not block the interface. */
export const manifestSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  createdAt: v.pipe(v.string(), v.isoTimestamp(), v.toDate()),
  settings: storedSettingsSchema,
  records: v.object(mapRecordKinds(() => v.array(v.unknown()))),
});

export function getFileEntryName(fileName) {
  return `files/${fileName}`;
}
