import { Refusal } from '@hansojeol/study';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';

// iconv-lite stays at 0.7, because 1.1 reads 'utf-16' as little-endian whatever its mark says.
const detectEncodings = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp949', 'cp932'];

/** The text of a file saved in any encoding usual in Korea or Japan. */
export function decodeText(bytes: Uint8Array): string {
  const { encoding } = detect(bytes, { detectEncodings });
  if (!encoding)
    throw new Refusal('invalid', '텍스트 파일이 아니거나 알 수 없는 인코딩이라 읽을 수 없어요.');
  return iconv.decode(bytes, encoding);
}
