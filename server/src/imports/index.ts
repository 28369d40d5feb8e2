export { compareRecords } from './changes';
export { COLUMN, optional, type RowOf } from './columns';
export { defineImporter, offerImport, type ImportJob } from './importer';
export { nameKey, tidy } from './names';
export { describeProblem, distinctRows, refuseOn, withKnownStudents } from './problems';
export { importsFeature } from './routes';
export { takeImportTurn } from './run';
