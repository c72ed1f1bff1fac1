import { LIBRARIES } from './libraries';

type Credit = [name: string, terms: string, url: string];

export const CREDITS: Record<string, Credit[]> = {
  '사전과 자료': [
    ['JMdict, KANJIDIC', 'EDRDG · CC BY-SA 4.0', 'https://www.edrdg.org/edrdg/licence.html'],
    [
      'IPADIC',
      '나라 첨단과학기술대학원대학(NAIST) · IPADIC 라이선스',
      'https://github.com/taku910/mecab/blob/master/mecab-ipadic/COPYING',
    ],
    [
      'JLPT 단어 목록',
      'Jonathan Waller · CC BY, 정리 Stephen Kraus · CC BY-SA 4.0',
      'https://github.com/stephenmk/yomitan-jlpt-vocab',
    ],
    ['TUBELEX 빈도 목록', 'Adam Nohejl · BSD 3-Clause', 'https://github.com/naist-nlp/tubelex'],
  ],
  글꼴: [
    ['Pretendard', '길형진 · SIL OFL 1.1', 'https://github.com/orioncactus/pretendard'],
    [
      'BIZ UDPGothic',
      'Morisawa · SIL OFL 1.1',
      'https://github.com/googlefonts/morisawa-biz-ud-gothic',
    ],
  ],
  '오픈 소스': LIBRARIES.map(([name, licence, repository]) => [
    name,
    licence,
    `https://github.com/${repository}`,
  ]),
};
