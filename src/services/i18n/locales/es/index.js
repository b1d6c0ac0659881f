import advice from './advice.json';
import backup from './backup.json';
import catalog from './catalog.json';
import circuits from './circuits.json';
import climate from './climate.json';
import common from './common.json';
import documents from './documents.json';
import equipment from './equipment.json';
import optimizer from './optimizer.json';
import projectReport from './projectReport.json';
import projects from './projects.json';
import scan from './scan.json';
import strings from './strings.json';
import testRecord from './testRecord.json';

export const translations = {
  advice,
  backup,
  catalog,
  circuits,
  climate,
  common,
  documents,
  equipment,
  optimizer,
  projectReport,
  projects,
  scan,
  strings,
  testRecord,
};
