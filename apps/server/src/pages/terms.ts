import { LEGAL_PAGES } from '@hansojeol/study';
import { html } from 'hono/html';
import {
  documentPage,
  googlePrivacy,
  inForceSince,
  linkTo,
  list,
  paragraph,
  sections,
  youTubeTerms,
} from './document';
import { contactDetails, mailLink, type Operator } from './operator';

const articles = (operator: Operator) => ({
  '서비스의 내용': list(
    '한소절은 일본어 노래 가사의 읽는 법과 뜻, 단어장과 복습, 카드, 노래방 신곡 정보를 무료로 제공해요.',
    '읽는 법, 뜻, JLPT 급수는 자동 분석을 바탕으로 한 참고 정보라서 틀릴 수 있어요. 급수는 공식 기준이 아니에요.',
    '노래방 곡 번호와 수록 여부는 매장의 기기와 다를 수 있어요.',
  ),
  '가입과 계정': list(
    '만 14세 이상이면 누구나 가입할 수 있어요. 이 약관에 동의하고 처음 로그인하면 이용 계약이 맺어져요.',
    '로그인 방법이 다르면 이메일 주소가 같아도 서로 다른 계정이에요.',
    '인증 코드는 다른 사람에게 알려 주지 마세요. 누군가 내 계정을 쓰고 있다면 운영자에게 바로 알려 주세요.',
    html`개인정보는 ${linkTo(LEGAL_PAGES.privacy)}에 따라 처리해요.`,
  ),
  '가사와 저작권': list(
    '가사, 번역, 앨범 이미지, 영상의 권리는 각 권리자에게 있어요. 개인 학습과 앱이 제공하는 카드 공유에만 쓸 수 있어요.',
    html`권리가 침해되었다면 곡 이름과 권리를 확인할 자료를 ${mailLink(operator)} 주소로 보내
    주세요. 확인하는 대로 제공을 중단해요.`,
    '제공이 중단된 노래의 가사는 단어장의 예문에서도 사라져요. 단어와 복습 일정은 그대로 남아요.',
  ),
  'YouTube 영상': paragraph(
    html`뮤직비디오는 YouTube 플레이어로 재생해요. 한소절을 이용하면 ${youTubeTerms}에도 동의하게
    되고, 영상을 볼 때에는 ${googlePrivacy}이 적용돼요. 영상은 게시자나 YouTube의 사정으로 재생되지
    않을 수 있어요.`,
  ),
  '카드와 사인': list(
    '카드는 학습을 기념하는 기록이에요. 금전적 가치가 없고, 아티스트가 발행하거나 보증한 것이 아니에요.',
    '직접 그린 사인의 권리는 이용자에게 있어요. 운영자는 카드와 공유 페이지를 보여 주는 데에만 사인을 써요.',
  ),
  '해서는 안 되는 일': [
    list(
      '가사나 분석 결과를 대량으로 수집하거나 다시 배포하는 일',
      '다른 사람의 계정, 이메일 주소, 전화번호를 허락 없이 쓰는 일',
      '닉네임이나 사인에 불법이거나 남의 권리를 침해하는 내용을 담는 일',
      '서비스의 정상적인 운영을 방해하는 일',
    ),
    paragraph(
      '이를 어기면 사유를 알린 뒤 이용을 제한하거나 계정을 삭제할 수 있어요. 급한 경우에는 먼저 조치하고 알려 드려요. 이의가 있으면 아래 문의처로 알려 주세요.',
    ),
  ],
  '이용 계약의 해지': paragraph(
    html`앱의 설정이나 ${linkTo(LEGAL_PAGES.deletion)} 페이지에서 언제든지 계정을 삭제할 수 있어요.
    삭제한 기록은 되돌릴 수 없어요.`,
  ),
  '서비스와 약관의 변경': list(
    '점검이나 장애로 서비스가 잠시 멈출 수 있어요. 서비스를 끝낼 때에는 30일 전에 알려 드려요.',
    '약관을 바꿀 때에는 시행 7일 전부터, 이용자에게 불리한 내용이면 30일 전부터 이 페이지에서 알려 드려요. 동의하지 않으면 이용 계약을 해지할 수 있어요.',
  ),
  '책임과 분쟁 해결': list(
    '운영자의 고의나 과실로 생긴 손해는 관련 법령에 따라 배상해요. 천재지변이나 이용자의 잘못으로 생긴 손해는 책임지지 않아요.',
    '이 약관에는 대한민국 법이 적용되고, 분쟁은 민사소송법에 따른 관할 법원에서 해결해요.',
  ),
  문의처: contactDetails(operator),
});

export const termsPage = (operator: Operator) =>
  documentPage(
    LEGAL_PAGES.terms,
    html`
      <h1>${LEGAL_PAGES.terms.title}</h1>
      ${inForceSince}
      <p>이 약관은 한소절을 이용할 때 운영자와 이용자가 서로 지킬 내용을 정해요.</p>
      ${sections(articles(operator))}
    `,
  );
