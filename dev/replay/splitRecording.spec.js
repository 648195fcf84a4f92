import { gzipSync } from 'node:zlib'

import { splitRecording } from './splitRecording'

describe('splitRecording', () => {
  it('splits gzip JSON Lines and skips blank lines', () => {
    expect(splitRecording('a.jsonl.gz', gzipSync('{}\r\n\n[]\r'))).toEqual(['{}', '[]'])
  })

  it('keeps a .json file whole, without its byte order mark', () => {
    expect(splitRecording('a.json', Buffer.from('\uFEFF{\n}'))).toEqual(['{\n}'])
  })
})
