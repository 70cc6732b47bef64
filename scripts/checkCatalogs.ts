// A predeploy step: deploying without a catalogue file would empty that catalogue in production.
import { listMissingCatalogs } from './places/catalogIo';

const missingFileNames = listMissingCatalogs();
if (missingFileNames.length > 0 && process.env.ALLOW_EMPTY_CATALOGS !== 'true') {
  console.error(
    `functions/catalogs/ lacks ${missingFileNames.join(' and ')}. ` +
      'Run the importers in docs/places.md, or set ALLOW_EMPTY_CATALOGS=true.',
  );
  process.exitCode = 1;
}
