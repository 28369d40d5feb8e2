export { compareRecords } from './changes';
export { COLUMN, optional, type RowOf } from './columns';
export {
  defineImporter,
  offerImport,
  type ImportJob,
  type ImportOptions,
  type ImportOutcome,
} from './importer';
export { nameKey, tidy } from './names';
export { describeProblem, distinctRows, refuseOn } from './problems';
export { importsFeature } from './routes';
export { storeRows, takeImportTurn } from './run';
