import { CODE_LIFETIME_MINUTES, LEGAL_PAGES } from '@hansojeol/study';
import { html } from 'hono/html';
import { DELETION_NOTICE_YEARS, SESSION_DAYS } from '../accounts/sessions';
import type { Services } from '../services';
import {
  documentPage,
  facts,
  googlePrivacy,
  inForceSince,
  link,
  linkTo,
  list,
  paragraph,
  sections,
  youTubeTerms,
} from './document';
import { contactDetails, mailLink } from './operator';

type Needs = Pick<Services, 'operator' | 'sms' | 'kakao'>;

const whatIsKept = ({ sms, kakao }: Needs) => ({
  '처리하는 정보와 목적': [
    paragraph(
      '노래를 찾고 가사를 읽는 데에는 계정이 필요 없어요. 로그인하면 서비스 이용 계약을 이행하는 데 필요한 아래 정보를 처리해요(개인정보 보호법 제15조 제1항 제4호).',
    ),
    facts({
      '이메일 로그인': '이메일 주소',
      '휴대폰 로그인': sms && '휴대폰 번호',
      '카카오 로그인': kakao && '카카오 회원번호, 제공에 동의한 경우 카카오 계정의 이메일 주소',
      '계정 관리': '계정 번호, 로그인 방법, 가입 일시, 인증 코드와 로그인 토큰의 해시값',
      '학습 기록 저장':
        '표시한 단어와 노래, 복습 결과와 일시, 받은 카드, 검색 기록, 노래방에서 부를 곡 목록',
      '설정 저장': '닉네임(입력한 경우), 시간대, 알림 시간, 하루 목표, 화면과 가사 표시 설정',
      '카드 공유': '카드의 공유 주소, 직접 그린 사인 이미지(사인한 경우)',
      '콘텐츠 개선': '분석을 요청한 노래, 오류를 신고한 단어와 사유',
    }),
    paragraph(
      '지나치게 잦은 요청을 막기 위해, 인증 코드를 요청하거나 로그인할 때의 IP 주소와 받는 주소를 해시값으로 바꿔 횟수를 세요. 서버 로그에는 IP 주소, 이메일 주소, 전화번호, 검색어를 남기지 않아요.',
    ),
    paragraph('만 14세 미만 아동은 가입할 수 없어요. 아동의 계정임을 알게 되면 바로 삭제해요.'),
  ],
  '보유 기간': facts({
    '계정과 모든 기록':
      '계정을 삭제할 때까지. 앱에서 지운 검색어와 단어도 기기끼리 맞추기 위한 변경 이력에는 그때까지 남아요.',
    '인증 코드': `사용할 때까지, 길어도 ${CODE_LIFETIME_MINUTES}분`,
    '로그인 토큰': `로그아웃할 때까지, 또는 마지막으로 쓴 날부터 ${SESSION_DAYS}일`,
    '요청 횟수': '길어도 24시간',
  }),
  '파기 절차와 방법': list(
    '계정을 삭제하면 계정과 모든 기록, 사인, 카드 공유 페이지를 데이터베이스에서 바로 지워요. 보유 기간이 지난 정보는 한 시간 안에 자동으로 지워요.',
    '백업에 남은 사본은 30일 안에 없어져요. 백업을 되살리더라도 다시 지울 수 있도록, 삭제한 계정의 번호만 같은 기간 동안 로그에 남겨요.',
    `다른 휴대폰에 남은 기록도 지울 수 있도록, 누구의 것인지 알 수 없게 된 로그인 토큰의 해시값을 길어도 ${DELETION_NOTICE_YEARS}년 동안 보관해요.`,
  ),
});

const whoElseSeesIt = ({ operator, kakao }: Needs) => ({
  '제3자 제공과 공개': list(
    '법령에 따른 요구가 있는 경우 외에는 개인정보를 제3자에게 제공하지 않고, 판매하지도 않아요.',
    '카드 링크를 공유하면 링크를 가진 누구나 그 카드의 노래나 아티스트, 등급, 받은 날짜, 닉네임, 사인을 볼 수 있어요.',
  ),
  '처리 위탁': [
    paragraph(
      html`서버 운영과 인증 코드 발송은 외부 업체에 맡길 수 있고, 그 일에 필요한 정보만 전달해요.
      위탁에 관해서는 ${mailLink(operator)} 주소로 문의해 주세요.`,
    ),
    operator.processors && list(...operator.processors),
  ],
  '외부 서비스': [
    paragraph(
      html`뮤직비디오는 YouTube API 서비스로 재생해요. 플레이어를 열면 Google이 IP 주소, 기기 정보,
      시청 기록을 직접 수집하고, 쿠키를 쓰거나 광고를 보여 줄 수 있어요. 여기에는 ${youTubeTerms}과
      ${googlePrivacy}이 적용돼요. 플레이어를 열지 않으면 YouTube에 접속하지 않아요.`,
    ),
    kakao &&
      paragraph(
        html`카카오로 로그인하는 과정에는
        ${link('카카오 개인정보 처리방침', 'https://www.kakao.com/policy/privacy')}이 적용돼요.`,
      ),
  ],
  '쿠키와 자동 수집 장치': paragraph(
    '한소절은 이용자에게 쿠키, 광고 식별자, 외부 분석 도구를 쓰지 않아요. 인터넷 없이도 공부할 수 있도록 학습 기록과 열어 본 가사를 휴대폰에 저장하고, 복습 알림도 휴대폰 안에서 예약해요.',
  ),
});

const howItIsProtected = ({ operator }: Needs) => ({
  '이용자의 권리와 행사 방법': list(
    '학습 기록과 설정은 앱에서 언제든지 보고 고칠 수 있어요.',
    html`계정은 앱의 설정이나 ${linkTo(LEGAL_PAGES.deletion)} 페이지에서 직접 삭제할 수 있어요.`,
    html`본인이나 대리인이 ${mailLink(operator)} 주소로 열람, 정정, 삭제, 처리 정지를 요구하면 본인
    확인을 거쳐 10일 안에 답해 드려요.`,
  ),
  '안전성 확보 조치': list(
    '비밀번호를 받지 않고, 인증 코드와 로그인 토큰은 서버에 해시값으로만 저장해요.',
    '앱과 서버 사이의 통신을 암호화하고, 로그인 시도 횟수를 제한해요.',
    '가사를 편집하는 도구에서는 이용자의 계정과 학습 기록을 볼 수 없어요.',
  ),
  '개인정보 보호 문의처': contactDetails(operator),
  '권익 침해 구제 방법': [
    paragraph('아래 기관에도 상담이나 분쟁 조정을 신청할 수 있어요.'),
    facts({
      '개인정보 침해신고센터': html`국번 없이 118 ·
      ${link('privacy.kisa.or.kr', 'https://privacy.kisa.or.kr')}`,
      '개인정보 분쟁조정위원회': html`1833-6972 ·
      ${link('kopico.go.kr', 'https://www.kopico.go.kr')}`,
    }),
  ],
  '방침의 변경': paragraph(
    '이 방침을 바꿀 때에는 시행 7일 전부터, 이용자의 권리에 큰 영향이 있으면 30일 전부터 이 페이지에서 알려 드려요.',
  ),
});

export const privacyPage = (services: Needs) =>
  documentPage(
    LEGAL_PAGES.privacy,
    html`
      <h1>${LEGAL_PAGES.privacy.title}</h1>
      ${inForceSince}
      <p>한소절은 로그인과 학습 기록 저장에 필요한 정보만 처리하고, 계정을 삭제하면 함께 지워요.</p>
      ${sections({ ...whatIsKept(services), ...whoElseSeesIt(services), ...howItIsProtected(services) })}
    `,
  );
