import { Refusal } from '@hansojeol/study';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';

// Not 'utf-8-sig' or 'utf-16': iconv-lite lacks the first and reads the second as little-endian.
const detectEncodings = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp949', 'cp932'];

/** The text of a file saved in any encoding usual in Korea or Japan. */
export function decodeText(bytes: Uint8Array): string {
  const { encoding } = detect(bytes, { detectEncodings });
  if (!encoding)
    throw new Refusal('invalid', '텍스트 파일이 아니거나 알 수 없는 인코딩이라 읽을 수 없어요.');
  return iconv.decode(bytes, encoding);
}
