import fs from 'node:fs';

export function syncPath(path: string): void {
  const isFolder = fs.statSync(path).isDirectory();

  // Windows can neither open a folder nor flush a file that is open only for reading.
  if (isFolder && process.platform === 'win32') {
    return;
  }

  const file = fs.openSync(path, isFolder ? 'r' : 'r+');

  try {
    fs.fsyncSync(file);
  } finally {
    fs.closeSync(file);
  }
}
