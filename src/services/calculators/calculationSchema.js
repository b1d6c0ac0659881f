import * as v from 'valibot';
import { RECORD_ENTRIES } from '../storage/recordEntries';
import { TOOLS } from './tools';

export const MAX_NAME_LENGTH = 60;

export const calculationSchema = v.object({
  ...RECORD_ENTRIES,
  tool: v.picklist(TOOLS.map((tool) => tool.id)),
  name: v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH)),
  projectId: v.nullable(v.string()),
  inputs: v.looseObject({}),
  outputs: v.looseObject({}),
  status: v.nullable(v.picklist(['ok', 'warning', 'fail'])),
});
