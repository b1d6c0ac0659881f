import * as v from 'valibot';
import { RECORD_ENTRIES } from '../storage/recordEntries';

export const projectSchema = v.looseObject(RECORD_ENTRIES);
