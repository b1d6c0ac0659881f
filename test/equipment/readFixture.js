import { readProjectFile } from '../../scripts/projectFiles';

export function readFixture(fileName) {
  return readProjectFile(`test/fixtures/equipment/${fileName}`);
}
