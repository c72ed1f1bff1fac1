import { CODE_LENGTH, CODE_LIFETIME_MINUTES, LEGAL_PAGES } from '@hansojeol/study';
import { html } from 'hono/html';
import type { Services } from '../services';
import { documentPage, linkTo, list } from './document';
import type { Html } from './layout';
import { mailLink, type Operator } from './operator';

export const CONFIRM_PATH = `${LEGAL_PAGES.deletion.path}/confirm`;

/** What the visitor has typed so far, and why it was refused. */
export interface DeletionForm {
  recipient?: string;
  code?: string;
  isConfirmed?: boolean;
  problem?: string;
}

const page = (heading: string, content: Html) =>
  documentPage(
    LEGAL_PAGES.deletion,
    html`<h1>${heading}</h1>
      ${content}`,
  );

const textField = (
  form: DeletionForm,
  name: 'recipient' | 'code',
  label: string,
  kind: Html,
) => html`
  <label for="${name}">${label}</label>
  <input
    class="field"
    id="${name}"
    name="${name}"
    value="${form[name]}"
    required
    ${kind}
    ${form.problem && html`autofocus aria-invalid="true" aria-describedby="problem"`}
  />
  ${form.problem && html`<p class="problem" id="problem" role="alert">${form.problem}</p>`}
`;

const whatGoes = html`
  <h2>무엇이 지워지나요?</h2>
  ${list('계정 정보와 설정', '단어장, 복습 기록, 검색 기록', '카드와 사인, 공유한 카드 페이지', '노래 요청과 오류 신고')}
  <p class="quiet">
    모두 바로 지워지고, 백업에 남은 사본도 30일 안에 없어져요. 자세한 내용은
    ${linkTo(LEGAL_PAGES.privacy)}에 있어요.
  </p>
`;

const forKakaoUsers = (operator: Operator) => html`
  <h2>카카오로 가입했나요?</h2>
  <p>
    카카오 계정은 인증 코드로 확인할 수 없어요. 앱에서 카카오로 로그인한 뒤
    <b>설정 › 계정 삭제</b>를 눌러 주세요. 카카오에서 연결만 끊으면 기록은 지워지지 않아요.
  </p>
  <p>
    앱을 쓸 수 없다면 ${mailLink(operator)} 주소로 알려 주세요. 본인 확인을 거쳐 10일 안에 삭제해
    드려요.
  </p>
`;

export function recipientPage(
  { operator, sms }: Pick<Services, 'operator' | 'sms'>,
  form: DeletionForm = {},
) {
  const label = sms ? '가입한 이메일 주소 또는 휴대폰 번호' : '가입한 이메일 주소';
  const kind = html`inputmode="email" autocomplete="username" autocapitalize="none"`;
  return page(
    LEGAL_PAGES.deletion.title,
    html`
      <p>
        앱의 <b>설정 › 계정 삭제</b>에서 바로 삭제할 수 있어요. 앱이 없다면 여기에서 인증 코드를
        받아 삭제하세요.
      </p>
      <form method="post" action="${LEGAL_PAGES.deletion.path}">
        ${textField(form, 'recipient', label, kind)}
        <button>인증 코드 받기</button>
      </form>
      ${whatGoes} ${forKakaoUsers(operator)}
    `,
  );
}

export function confirmationPage(form: DeletionForm) {
  const kind = html`inputmode="numeric" autocomplete="one-time-code"`;
  return page(
    '계정을 삭제할까요?',
    html`
      <p>
        <b>${form.recipient}</b>에 보낸 인증 코드를 ${CODE_LIFETIME_MINUTES}분 안에 입력해 주세요.
      </p>
      <form method="post" action="${CONFIRM_PATH}">
        <input type="hidden" name="recipient" value="${form.recipient}" />
        ${textField(form, 'code', `인증 코드 ${CODE_LENGTH}자리`, kind)}
        <label class="consent">
          <input type="checkbox" name="confirmed" required ${form.isConfirmed && 'checked'} />
          모든 기록이 지워지고 되돌릴 수 없다는 것을 확인했어요.
        </label>
        <button class="danger">계정 삭제하기</button>
      </form>
      <a class="back" href="${LEGAL_PAGES.deletion.path}">코드 다시 받기</a>
      ${whatGoes}
    `,
  );
}

export const deletedPage = () =>
  page(
    '계정을 삭제했어요',
    html`
      <p>
        학습 기록과 카드, 사인을 모두 지웠어요. 휴대폰에 남은 기록은 인터넷에 연결된 상태에서 앱을
        열면 지워져요.
      </p>
      <p>그동안 한소절과 함께해 주셔서 고마워요.</p>
    `,
  );

export const noAccountPage = (operator: Operator, { recipient }: DeletionForm) =>
  page(
    '삭제할 계정이 없어요',
    html`
      <p>
        <b>${recipient}</b>에 연결된 계정이 없어요. 이미 삭제했거나 다른 방법으로 가입했을 수
        있어요.
      </p>
      <p><a href="${LEGAL_PAGES.deletion.path}">처음부터 다시 하기</a></p>
      ${forKakaoUsers(operator)}
    `,
  );
