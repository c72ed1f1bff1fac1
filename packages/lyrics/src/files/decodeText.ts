import { Refusal } from '@hansojeol/study';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';

const detectEncodings = ['utf-8', 'utf-8-sig', 'utf-16', 'cp949', 'cp932'];

/** The text of a file saved in any encoding usual in Korea or Japan. */
export function decodeText(bytes: Uint8Array): string {
  const { encoding } = detect(bytes, { detectEncodings });
  if (!encoding) throw new Refusal('invalid', '텍스트 파일이 아니어서 읽을 수 없어요.');
  return iconv.decode(bytes, encoding);
}
