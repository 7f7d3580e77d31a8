import Papa from 'papaparse';

/** About half an hour of riding, which a phone parses within a few frames. */
const CHUNK_LENGTH = 256 * 1024;

export type CsvChunk = Papa.ParseResult<string[]>;

/** Parses `text` piece by piece, so that the caller can yield to the UI and memory stays small. */
export function* parseCsvChunks(text: string, delimiter: string): Generator<CsvChunk> {
  const pending: { chunk: CsvChunk; parser: Papa.Parser }[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK_LENGTH,
    chunk(chunk: CsvChunk, parser: Papa.Parser) {
      parser.pause();
      pending.push({ chunk, parser });
    },
    complete: () => undefined,
  });
  for (let next = pending.pop(); next; next = pending.pop()) {
    yield next.chunk;
    // For a string, papaparse delivers the following chunk before `resume` returns.
    next.parser.resume();
  }
}
