// Writes a .br and a .gz beside each script and font of the exported web app, for the server to send.
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const COMPRESSIBLE_PATH = /^(_expo|assets)[\\/].*\.(js|css|ttf)$/;
/** Higher levels take ten times as long. */
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const [webDirectory] = process.argv.slice(2);

async function compressFile(path) {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(zlib.brotliCompress)(content, BROTLI_OPTIONS));
  await writeFile(`${path}.gz`, await promisify(zlib.gzip)(content));
}

const paths = await readdir(webDirectory, { recursive: true });
await Promise.all(
  paths
    .filter((path) => COMPRESSIBLE_PATH.test(path))
    .map((path) => compressFile(join(webDirectory, path))),
);
