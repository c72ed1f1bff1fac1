import { faces, typeScale, type TypeRole, type Weight } from '@hansojeol/design/tokens';
import type { TextStyle } from 'react-native';

/** Never sets `fontWeight`: each weight is its own file, and Android would look for another. */
export function textStyle(role: TypeRole, japanese = false, weight?: Weight): TextStyle {
  const { size, line, tracking, weight: usual } = typeScale[role];
  return {
    fontFamily: faces[japanese ? 'japanese' : 'korean'][weight ?? usual],
    fontSize: size,
    lineHeight: line,
    letterSpacing: japanese ? 0 : tracking,
    includeFontPadding: false,
  };
}
