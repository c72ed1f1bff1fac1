import { correctionsSchema, type Correction } from '@hansojeol/lyrics/corrections';
import { decodeText } from '@hansojeol/lyrics/files';
import { checkUploadSize, Refusal } from '@hansojeol/study';
import { cloneDeepWith } from 'es-toolkit';
import { ValidationError } from 'yup';
import { normalizeText } from '../../normalizeText';
import { parseJson } from '../../parseJson';

/** yup's path to an entry or to one of its fields: `[2]` or `[2].reading`. */
const ERROR_PATH = /^\[(\d+)\](?:\.(\w+))?$/;

export const createEntryRefusal = (index: number, message: string) =>
  new Refusal('invalid', `교정 파일 ${index + 1}번째 항목: ${message}`);

function createSchemaRefusal({ path = '', type, params, message }: ValidationError): Refusal {
  const [, index, fieldName] = ERROR_PATH.exec(path) ?? [];
  if (index === undefined) {
    const notArray = '교정 파일은 [{ "surface": … }]처럼 항목의 목록으로 써 주세요.';
    return new Refusal('invalid', type === 'max' ? message : notArray);
  }
  if (type === 'noUnknown') {
    return createEntryRefusal(Number(index), `알 수 없는 필드(${params?.unknown})가 있어요.`);
  }
  const description = message.startsWith(path)
    ? message.replace(path, fieldName ?? '항목')
    : `(${fieldName}) ${message}`;
  return createEntryRefusal(Number(index), description);
}

export function parseCorrections(bytes: Uint8Array): Correction[] {
  checkUploadSize('corrections', bytes.length);
  const text = decodeText(bytes);
  if (!text.trim()) throw new Refusal('invalid', '교정 파일이 비어 있어요.');
  const entries = cloneDeepWith(parseJson(text), value =>
    typeof value === 'string' ? normalizeText(value) : undefined,
  );
  try {
    return correctionsSchema.validateSync(entries);
  } catch (error) {
    throw error instanceof ValidationError ? createSchemaRefusal(error) : error;
  }
}
