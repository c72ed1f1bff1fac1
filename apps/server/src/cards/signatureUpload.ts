import { field, Refusal } from '@hansojeol/study';
import { string } from 'yup';

const MAX_PNG_BYTES = 2_000_000;
/** Base64 adds a third. */
export const MAX_SIGNATURE_BODY_BYTES = MAX_PNG_BYTES * 1.5;

const PNG_MAGIC = Buffer.from('89504e470d0a1a0a', 'hex');

export const signatureUploadSchema = field.exactly({ png: string().required() });

/** Makes the checks that need no image decoder, so that these refusals never wait for a worker. */
export function decodeSignatureUpload(base64: string) {
  const png = Buffer.from(base64, 'base64');
  if (png.length > MAX_PNG_BYTES) {
    throw new Refusal('too_large', '사인 이미지는 2MB까지 올릴 수 있어요.');
  }
  // sharp's own format detection would parse any format that it supports, SVG included.
  if (!PNG_MAGIC.equals(png.subarray(0, PNG_MAGIC.length))) {
    throw new Refusal('invalid', '사인은 PNG 이미지로만 올릴 수 있어요.');
  }
  return png;
}
