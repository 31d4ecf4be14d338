import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** Runs the server's Python in server/ and returns its standard output. */
export async function runPython(args: string[], environment: NodeJS.ProcessEnv): Promise<string> {
  const options = { cwd: SERVER_DIRECTORY, env: environment, maxBuffer: Infinity };
  return (await promisify(execFile)(PYTHON_PATH, args, options)).stdout;
}
