import { readFileSync } from 'node:fs';
import type { z } from 'zod';

const USAGE_EXIT_CODE = 2;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(USAGE_EXIT_CODE);
}

export function readJsonLines<Input>(inputPath: string, schema: z.ZodType<Input>): Input[] {
  return readFileSync(inputPath, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      try {
        return line.trim() === '' ? [] : [schema.parse(JSON.parse(line))];
      } catch (error) {
        return exitWithError(`${inputPath}, line ${index + 1}: ${String(error)}`);
      }
    });
}

/** Reads the JSON Lines file that the first positional argument names, and prints one JSON line per input line. */
export function transformJsonLines<Input>(schema: z.ZodType<Input>, transformLine: (input: Input) => unknown): void {
  const inputPath =
    process.argv.slice(2).find((argument) => !argument.startsWith('--')) ??
    exitWithError('Missing argument: the path of a JSON Lines file.');
  for (const input of readJsonLines(inputPath, schema)) console.log(JSON.stringify(transformLine(input)));
}
