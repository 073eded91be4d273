import { getErrorMessage } from './command-error';
import { program } from './program';

// A message can quote a file's layer and field names, which must not control the terminal.
const CONTROL_CHARACTER_PATTERN = /(?!\n)\p{Cc}/gu;

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${getErrorMessage(error).replace(CONTROL_CHARACTER_PATTERN, ' ')}`);
  process.exitCode = 1;
}
