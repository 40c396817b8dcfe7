// The entry of `printer.js`, which runs the `printer` subcommand, and of `npm run agent`.
import { runPrinterCommand } from './printerCommand';

void runPrinterCommand(process.argv.slice(2), console).then((exitCode) => {
  process.exitCode = exitCode;
});
