import { constants } from 'node:zlib';
import type { FastifyCompressOptions } from '@fastify/compress';

/** One effort, from 1 to 9, for gzip and Brotli alike. */
export function compressionAt(
  level: number,
): Pick<FastifyCompressOptions, 'zlibOptions' | 'brotliOptions'> {
  return {
    zlibOptions: { level },
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: level } },
  };
}
