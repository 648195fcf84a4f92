import { gzipSync } from 'node:zlib'

import { splitRecording } from './splitRecording'

describe('splitRecording', () => {
  it('splits gzip JSON Lines and skips blank lines', () => {
    expect(splitRecording('a.jsonl.gz', gzipSync('{}\n\n[]\n'))).toEqual(['{}', '[]'])
  })

  it('keeps a .json file whole, without its byte order mark', () => {
    expect(splitRecording('a.json', Buffer.from('\uFEFF{\n}'))).toEqual(['{\n}'])
  })
})
